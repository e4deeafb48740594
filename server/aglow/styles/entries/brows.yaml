angled-brows:
  name: Angled brows
  features:
    height: The higher arch
    angles: The clear peak
  measurements:
    Peak: Above the outer edge of the iris
    Tidy: Every 4 weeks
  script: >-
    A defined arch, please, two thirds of the way along. Take hairs only from underneath, and keep
    the thickness.

rounded-brows:
  name: Rounded brows
  features:
    curves: The gentle curve
  measurements:
    Arch: Low, with no corner
    Tidy: Every 4 weeks
  script: >-
    A soft curve with no sharp peak, please. Follow my natural line.

straight-brows:
  name: Straight brows
  features:
    level_line: The level line
    lightness: The low arch
  measurements:
    Arch: Almost flat
    Tidy: Every 4 weeks
  script: >-
    Keep them straight and level, please. Tidy the tails so that they don't dip.

full-brows:
  name: Full natural brows
  features:
    temple_width: The longer tail
    close_fit: The natural line
  measurements:
    Tail: Just past the corner of the eye
    Tidy: Every 6 weeks
  script: >-
    Only the strays, please. Keep them full, and keep the length of the tails.

soft-arch-brows:
  name: Softly arched brows
  features:
    height: The lifted arch
    curves: The smooth arch
  measurements:
    Arch: High and smooth, past the middle
    Tidy: Every 4 weeks
  script: >-
    A soft, high arch, please, with no corner. Taper the tails, and keep the fronts full.

lifted-brows:
  name: Lifted brows
  features:
    height: The rising line
    temple_width: The long, upswept tail
  measurements:
    Tail: Rising towards the temple
    Tidy: Every 4 weeks
  script: >-
    Brush them up and out, please. Take a little from under the tails, and keep their length.

# Slang and abbreviations. Apostrophes are removed before the lookup.
expansions:
  abt: about
  acc: actually
  aint: is not
  alot: a lot
  arent: are not
  b4: before
  bc: because
  bcz: because
  bday: birthday
  bf: boyfriend
  bo: body odour
  bp: benzoyl peroxide
  cant: can not
  cba: can not be bothered
  cos: because
  couldnt: could not
  coz: because
  cud: could
  cuz: because
  didnt: did not
  dae: does anyone else
  dnt: do not
  doesnt: does not
  dont: do not
  dunno: do not know
  everyday: every day
  gf: girlfriend
  gonna: going to
  gotta: got to
  gud: good
  hasnt: has not
  hav: have
  havent: have not
  heyy: hey
  hii: hi
  hows: how is
  hrs: hours
  hw: how
  id: i would
  idk: i do not know
  im: i am
  isnt: is not
  ive: i have
  k: ok
  lil: little
  min: minute
  mins: minutes
  moisty: moisturiser
  n: and
  nite: night
  noo: "no"
  nvm: never mind
  okay: ok
  ppl: people
  prob: probably
  probs: probably
  prods: products
  r: are
  rec: recommend
  recs: recommendations
  rlly: really
  rly: really
  sec: second
  secs: seconds
  shd: should
  shld: should
  shouldnt: should not
  shud: should
  sm: so much
  smth: something
  soo: so
  sup: what is up
  tash: moustache
  thankyou: thank you
  thats: that is
  theres: there is
  theyre: they are
  thnx: thanks
  thru: through
  thx: thanks
  tmr: tomorrow
  tmrw: tomorrow
  tmw: tomorrow
  tonite: tonight
  ty: thanks
  tysm: thanks
  u: you
  ur: your
  w: with
  wanna: want to
  wasnt: was not
  wat: what
  wats: what is
  wdym: what do you mean
  wen: when
  whats: what is
  wheres: where is
  wht: what
  whyd: why did
  whys: why is
  wk: week
  wks: weeks
  wont: will not
  wot: what
  wots: what is
  wouldnt: would not
  wud: would
  wut: what
  wym: what do you mean
  "y": why
  yday: yesterday
  yeah: "yes"
  yep: "yes"
  youre: you are
  yr: year
  yrs: years

# Each listed word or phrase is indexed as its key. The longest match wins.
synonyms:
  # Products
  moisturiser: [moisturizer, moisturize, moisturise, moisturising, face cream, face lotion, lotion]
  cleanser: [face wash, facewash, facial wash, cleanse, cleansing]
  sunscreen: [spf, sun cream, suncream, sun screen, sunblock, sun block, sun lotion, sun protection]
  skincare: [skin care]
  routine: [regimen, regime]
  makeup: [make up, cosmetics, full glam]
  exfoliate: [exfoliant, exfoliator, exfoliation]
  hydrocolloid:
    [pimple patch, spot patch, acne patch, zit patch, spot sticker, pimple sticker, zit sticker]
  petroleum: [petroleum jelly, vaseline, petrolatum, aquaphor]
  lip balm: [chapstick, lipbalm]
  faketan: [fake tan, self tan, self tanner, spray tan]
  sunbed: [tanning bed, sun bed, solarium]
  guasha: [gua sha]
  pillowcase: [pillow case]
  washcloth: [flannel, wash cloth, face cloth]
  glasses: [specs, spectacles, sunglasses, eyeglasses, eyewear]
  toothpaste: [tooth paste, colgate]
  dermaroller: [derma roller, derma rolling]
  oil cleanser: [ocm, oil cleansing method, oil cleansing, cleansing oil]
  eyeshadow: [eye shadow]
  eyeliner: [eye liner]
  nailpolish: [nail polish, nail varnish, nail lacquer, nailpolish]
  nail: [fingernail, toenail, finger nail, toe nail]
  bbcream: [bb cream, cc cream, bb, tinted moisturiser, tinted moisturizer, skin tint]
  straightener: [flat iron, straightening iron]
  curlingiron: [curling iron, curling wand, curling tongs]
  vinegar: [apple cider vinegar, acv]
  brush sonic: [clarisonic, foreo]
  drugstore: [drug store, high street, highstreet, walmart, superdrug, walgreens, cvs]
  hair: [haircare, tresses]
  # The coach names no brands, so every brand reads the same.
  brandname:
    [
      cerave, cetaphil, neutrogena, nivea, aveeno, olay, eucerin, clinique, garnier, loreal, l oreal,
      maybelline, revlon, lancome, kiehls, lush, sephora, ulta, avon, mary kay, proactiv, proactive,
      stridex, murad, avene, bioderma, la roche posay, paulas choice, the ordinary, drunk elephant,
      glossier, cosrx, the inkey list, st ives, burts bees, biore, clean and clear, clearasil,
      dermalogica, estee lauder, shiseido, body shop, mario badescu, bare minerals, urban decay, nars,
      nyx, stila, covergirl, rimmel, fenty, tarte, pantene, tresemme, olaplex, aveda, redken,
      head and shoulders, vanicream, hada labo, amlactin, tatcha, laneige, glow recipe,
    ]
  # Ingredients
  retinol: [retinoid, retinal, retinaldehyde]
  niacinamide: [vitamin b3, nicotinamide]
  vitaminc: [vitamin c, vit c, vitc, ascorbic acid, ascorbic]
  vitamind: [vitamin d, vit d]
  salicylic: [salicylic acid, bha, bhas, sal acid]
  glycolic: [glycolic acid, aha, ahas]
  lactic: [lactic acid]
  mandelic: [mandelic acid]
  azelaic: [azelaic acid]
  hyaluronic: [hyaluronic acid, hyloronic acid, hyloronic]
  benzoyl: [benzoyl peroxide, bpo]
  snail: [snail mucin, mucin]
  centella: [cica]
  fragrance: [parfum]
  sulfur: [sulphur]
  sulfate: [sulphate]
  # Skin
  spot: [pimple, zit, acne, breakout, break out, breaking out, broke out, blemish, spotty, pimply]
  spot me: [break me out, broke me out]
  spot my: [break my skin out, break my face out]
  blackhead: [black head]
  whitehead: [white head]
  back spot: [bacne, backne]
  keratosis: [keratosis pilaris, kp, chicken skin]
  mark: [dark spot, brown spot, sun spot, age spot, dark patch]
  pigmentation: [hyperpigmentation, hyper pigmentation, pih]
  oily: [greasy, greasier, oilier, oiliness, grease, oil slick]
  dry: [dryness, drier, parched]
  flaky: [flake, flakey, flaking, scaly]
  red: [redness, pink, pinkness, ruddy, rosy]
  shiny: [shine]
  combination: [combo]
  tzone: [t zone]
  puffy: [moon face, puffiness, puffier, puff, depuff, de puff, bloated, bloat, debloat, swollen]
  wrinkle: [wrinkly]
  antiageing: [anti aging, anti ageing, antiaging]
  smile line wrinkle: [smile lines, laugh lines]
  patchtest test: [patch test]
  sunburn: [sunburnt, sun burn, sun burnt, sunburned]
  darkskin:
    - dark skin
    - darker skin
    - deep skin
    - deeper skin
    - black skin
    - brown skin
    - dark skinned
    - black people
    - skin of colour
  darkcircle: [dark circle, dark ring, panda eyes, raccoon eyes, eye circles]
  under eye: [undereye]
  eye bag: [eyebag]
  # Face and hair
  face: [facial]
  spafacial: [get a facial, getting a facial, salon facial, spa facial, are facials]
  faceyoga: [face yoga, facial yoga, face exercise, facial exercise, face workout, yoga]
  faceshape:
    - face shape
    - shaped face
    - oval face
    - round face
    - square face
    - heart face
    - long face
    - oblong face
    - diamond face
    - triangle face
    - rectangular face
  jaw: [jawline, jaw line]
  doublechin: [double chin]
  cheekbone: [cheek bone]
  symmetry: [symmetrical, symmetric, asymmetry, asymmetrical, asymmetric]
  uneven: [lopsided, wonky]
  brow: [eyebrow, eye brow]
  unibrow: [monobrow]
  lash: [eyelash]
  beard: [facial hair, stubble, moustache, mustache]
  haircut: [hairstyle, hair cut, hair style, hairdo]
  fringe: [bangs]
  frizzy: [frizz, poofy]
  teeth: [tooth]
  underarm: [armpit, pits]
  mewing: [mew]
  shave: [shaven]
  # General
  glowup: [glow up]
  how do i: [how do you, how does one]
  you: [you guys, you all, yall, you ladies, you girls, you folks]
  best: [favourite, favorite, fave, fav, holy grail, hg]
  homemade: [home made, diy]
  today: [2day]
  tonight: [this evening, 2nite, 2night]
  night: [evening, pm, nighttime, night time, bedtime]
  sleep: [asleep, slept, sleeper]
  workout: [work out, working out]
  sweat: [sweaty]
  man: [men, guy, boy, male, dude, lad, bloke]
  teen: [teenager, teenage]
  photo: [picture, pic]
  colour: [color]
  odour: [odor]
  grey: [gray]
  analyse: [analyze, analysis]
  often: [frequently, how many times]
  every day: [daily]
  forget: [forgot, forgotten]
  remove: [get rid of, get rid]
  cheap: [cheaper, cheapest, affordable, inexpensive]
  big: [huge, large, massive, giant, enormous, enlarged]
  small: [tiny, little]
  fast: [quick, quickly, quicker, quickest, faster, fastest, asap]
  healthy: [healthier]
  sharp: [sharper, sharpest, sharpen]
  smooth: [smoother]
  soft: [softer]
  clear: [clearer]
  neat: [neater, neaten]
  gentle: [gentler, gentlest, gently]
  easy: [easier, easiest]
  simple: [simpler, simplest]
  safe: [safer, safest]
  slim: [slimmer]
  current: [am i on, am i in, am i up to]
  good morning: [good afternoon, good evening]
  lowest: [weakest]
  thanks: [thank you]
  hello: [hi, hey, hiya]
  vs: [versus]
  exam: [gcse, gcses, a levels, mocks, finals, midterms]
  left: [remain, remaining, outstanding]
  much: [quantity]
  start: [begin, commence]
  lesson: [first period, second period, third period, 2nd period, 3rd period, 4th period]
  beginner: [newbie, novice, noob]
  go: [goes]
  until: [til, till]
  prevent: [stop getting, keep away]
  irritate: [irritation, aggravate]
  indoors: [inside, indoor]
  outdoors: [outside, outdoor]
  stress: [stressful]
  expire: [expiry, expiration, out of date]
  cancel: [terminate]
  hide: [disguise, camouflage]
  pluck: [tweeze]
  sport: [netball, rugby, hockey, soccer, volleyball, athletics, lacrosse, wrestling]
  strength: [concentration]
  "30": [thirty]

# Words that say nothing about the topic.
stop_words:
  [
    a, about, actually, also, am, an, and, any, anyway, are, as, at, be, because, been,
    bit, bro, bruh, but, by, coach, could, did, do, does, for, fr, from, get, got, haha, had, has,
    have, honestly, i, if, in, into, is, it, just, kinda, like, literally, lmao, lol, me, ngl, of,
    omg, "on", or, please, pls, plz, pretty, really, rn, so, some, something, stuff, super,
    tbh, that, the, them, then, there, these, they, thing, this, tho, those, to, ugh, um, very,
    was, were, will, with, wondering, would,
    advice, anybody, anyone, everyone, experience, here, ladies, luck, opinion, question,
    recommend, recommendation, suggest, suggestion, thoughts, tips, tried,
    ever, exactly, extremely, know, possible, seriously, someone, think, totally, way, you, your,
  ]

# A message made only of these words has no subject of its own, so it may be a follow-up.
follow_up_words:
  [
    a, about, actually, after, again, age, also, am, and, any, anything, apply, approx, are, at, be,
    bed, bedtime, before, best, but, can, cause, causes, come, cool, could, daily, dangerous, day,
    days, daytime, do, does, doing, each, effect, effects, else, evening, evenings, every, exactly,
    explain, fast, fine, fix, for, frequently, go, happen, happens, hard, harmful, help, hours, how,
    i, improve, in, is, it, just, kind, last, leave, like, long, many, me, minutes, more, morning,
    mornings, much, my, need, night, nights, normally, not, notice, of, often, oh, ok, "on", once,
    one, ones, or, overnight, per, please, pm, put, quickly, really, reapply, regularly, result,
    results, risk, risks, roughly, safe, see, should, side, single, so, soon, start, steps,
    supposed, take, tell, thanks, that, the, them, then, there, these, they, this, tho, those,
    though, till, time, times, to, tonight, too, twice, until, use, used, usually, wear, week,
    weeks, what, when, why, will, with, work, works, would, you,
  ]

# Ingredients that the rules apply to. One per line: its name, then its aliases after "|".

- group: retinoid
  active: retinoid
  names: |
    Acitretin
    Adapalene | Adapalen | Adapaleno | Differin | Epiduo
    Alitretinoin
    Bexarotene
    Ethyl Lactyl Retinoate
    Hydroxypinacolone Retinoate | Granactive Retinoid | HPR
    Isotretinoin | Isotrex | Isotrexin | Accutane | Roaccutane
    Motretinide
    Oleyl Adapalenate
    Polyethoxylated Retinamide
    Retinal | Retinaldehyde
    Retinol | Vitamin A | Vit A | Encapsulated Retinol | Pro-Retinol
    Retinoxytrimethylsilane
    Retinyl Acetate | Vitamin A Acetate | Retinol Acetate
    Retinyl Ascorbate
    Retinyl Linoleate
    Retinyl Oleate
    Retinyl Palmitate | Vitamin A Palmitate | Retinol Palmitate | Axerophthol Palmitate
    Retinyl Propionate | Vitamin A Propionate
    Retinyl Retinoate
    Retinyl Sunflowerate
    Sodium Retinoyl Hyaluronate
    Tazarotene | Tazorac | Zorac | Arazlo
    Tocopheryl Retinoate | Tocoretinate
    Tretinoin | Retinoic Acid | Retin-A | Tretinoine | Tretinoina | Tret | Renova | Altreno | Treclin | Twyneo
    Trifarotene | Aklief

- group: exfoliating_acid
  active: strong_acid
  names: |
    Alpha Hydroxy Acid | Alpha Hydroxy Acids | AHA | AHAs
    Ammonium Glycolate
    Glycolic Acid | Hydroxyacetic Acid | Acide Glycolique
    Lactic Acid | L-Lactic Acid | Acide Lactique
    Malic Acid
    Mandelic Acid
    Pyruvic Acid
    Tartaric Acid
    Trichloroacetic Acid

- group: exfoliating_acid
  active: salicylic_acid
  names: |
    Betaine Salicylate
    Capryloyl Salicylic Acid | LHA
    Salicylic Acid | Beta Hydroxy Acid | Acide Salicylique | 2-Hydroxybenzoic Acid

- group: exfoliating_acid
  active: other
  names: |
    Gluconolactone | PHA
    Lactobionic Acid
    Maltobionic Acid

- group: spot_treatment
  active: benzoyl_peroxide
  names: |
    Benzoyl Peroxide | Dibenzoyl Peroxide | Acnecide | Benzac | PanOxyl

- group: spot_treatment
  active: azelaic_acid
  names: |
    Azelaic Acid | Skinoren | Finacea

- group: spot_treatment
  active: other
  names: |
    Clindamycin | Clindamycin Phosphate
    Resorcinol
    Succinic Acid
    Sulfur | Colloidal Sulfur

- group: brightener
  active: hydroquinone
  names: |
    Hydroquinone | 1,4-Benzenediol | Quinol

- group: brightener
  active: other
  names: |
    4-Butylresorcinol
    Alpha-Arbutin
    Arbutin | Beta-Arbutin
    Cysteamine | Cysteamine HCl
    Deoxyarbutin
    Hexylresorcinol
    Isobutylamido Thiazolyl Resorcinol | Thiamidol
    Kojic Acid
    Kojic Dipalmitate
    Phenylethyl Resorcinol
    Potassium Azeloyl Diglycinate
    Tranexamic Acid

- group: antioxidant
  active: vitamin_c
  names: |
    3-O-Ethyl Ascorbic Acid | Ethyl Ascorbic Acid
    Ascorbic Acid | L-Ascorbic Acid | Vitamin C | Vit C

- group: antioxidant
  active: other
  names: |
    Ascorbyl Glucoside
    Ascorbyl Tetraisopalmitate
    Bakuchiol
    Caffeine
    Magnesium Ascorbyl Phosphate
    Sodium Ascorbyl Phosphate
    Tetrahexyldecyl Ascorbate | THD Ascorbate

- group: barrier
  active: niacinamide
  names: |
    Niacinamide | Nicotinamide | Vitamin B3

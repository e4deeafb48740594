# Ingredients that make up a product's base, in the format of care.yaml.

- group: solvent
  names: |
    1,2-Hexanediol | Hexanediol
    2,3-Butanediol
    Bis-Ethoxydiglycol Cyclohexane 1,4-Dicarboxylate
    Butane
    Butylene Glycol | 1,3-Butylene Glycol | 1,3-Butanediol
    Dimethyl Ether
    Dimethyl Isosorbide
    Dipropylene Glycol
    Ethoxydiglycol
    Hexylene Glycol
    Isobutane
    Isopentyldiol
    Methylpropanediol
    Nitrogen
    PEG-#
    PEG/PPG-#/# Copolymer
    PEG/PPG-#/# Dimethyl Ether
    PEG/PPG/Polybutylene Glycol-#/#/# Glycerin
    Pentylene Glycol
    PPG-#
    Propane
    Propanediol | 1,3-Propanediol
    Propylene Carbonate
    Propylene Glycol
    Sea Water | Maris Aqua | Eau de Mer
    t-Butyl Alcohol
    Thermal Spring Water | Mineral Water | Spring Water
    Triacetin
    Triethyl Citrate
    Water | Aqua | Eau | Agua | Purified Water | Deionized Water | Distilled Water | Aqua Purificata

- group: emollient
  names: |
    Arachidic Acid
    Arachidyl Alcohol
    Batyl Alcohol
    Beeswax | Cera Alba | Cire d'Abeille | Cera Flava
    Behenic Acid
    Behenyl Alcohol
    Bis-Diglyceryl Polyacyladipate-#
    Butylene Glycol Dicaprylate/Dicaprate
    Butyloctyl Salicylate
    C#-# Alcohols
    C#-# Alkane
    C#-# Isoparaffin
    C10-18 Triglycerides
    C12-15 Alkyl Benzoate
    C12-15 Alkyl Lactate
    Candelilla Wax | Candelilla Cera
    Canola Oil
    Caprylic/Capric Triglyceride | Caprylic/Capric Triglycerides | Caprylic Triglyceride
    Caprylic/Capric/Myristic/Stearic Triglyceride
    Caprylic/Capric/Succinic Triglyceride
    Carnauba Wax | Cera Carnauba
    Ceresin
    Cetearyl Alcohol | Cetostearyl Alcohol
    Cetearyl Ethylhexanoate
    Cetearyl Isononanoate
    Cetyl Alcohol
    Cetyl Esters
    Cetyl Ethylhexanoate
    Cetyl Palmitate
    Cetyl Ricinoleate
    Coco-Caprylate
    Coco-Caprylate/Caprate
    Cocoglycerides
    Coconut Acid
    Coconut Alkanes
    Decyl Oleate
    Dibutyl Adipate
    Dicaprylyl Carbonate
    Dicaprylyl Ether
    Diethylhexyl Carbonate
    Diethylhexyl Succinate
    Diisopropyl Adipate
    Diisopropyl Sebacate
    Diisostearyl Malate
    Dipentaerythrityl Hexacaprylate/Hexacaprate
    Dodecane
    Ethyl Linoleate
    Ethyl Macadamiate
    Ethylhexyl Hydroxystearate
    Ethylhexyl Isononanoate
    Ethylhexyl Olivate
    Ethylhexyl Palmitate | Octyl Palmitate
    Ethylhexyl Stearate
    Glyceryl Linoleate
    Glyceryl Linolenate
    Hexyl Laurate
    Hexyldecanol
    Hydrogenated Castor Oil
    Hydrogenated Coco-Glycerides
    Hydrogenated Coconut Oil
    Hydrogenated Olive Oil
    Hydrogenated Palm Glycerides
    Hydrogenated Palm Kernel Glycerides
    Hydrogenated Palm Oil
    Hydrogenated Polydecene
    Hydrogenated Polyisobutene
    Hydrogenated Vegetable Glycerides
    Hydrogenated Vegetable Oil
    Hydrolyzed Jojoba Esters
    Hydroxystearic Acid
    Isoamyl Laurate
    Isocetyl Stearate
    Isodecyl Neopentanoate
    Isododecane
    Isoeicosane
    Isohexadecane
    Isononyl Isononanoate
    Isopropyl Isostearate
    Isopropyl Lauroyl Sarcosinate
    Isopropyl Myristate
    Isopropyl Palmitate
    Isostearic Acid
    Isostearyl Alcohol
    Isostearyl Isostearate
    Isostearyl Neopentanoate
    Isostearyl Palmitate
    Isotridecyl Isononanoate
    Jojoba Esters
    Lanolin
    Lanolin Alcohol
    Lanolin Oil
    Lauric Acid
    Lauryl Alcohol
    Microcrystalline Wax | Cera Microcristallina | Cire Microcristalline
    Mineral Oil | Paraffinum Liquidum | Liquid Paraffin | Huile Minerale
    Myristic Acid
    Myristyl Alcohol
    Myristyl Laurate
    Myristyl Myristate
    Neopentyl Glycol Dicaprate
    Neopentyl Glycol Dicaprylate/Dicaprate
    Neopentyl Glycol Diethylhexanoate
    Neopentyl Glycol Diheptanoate
    Octyldodecanol
    Octyldodecyl Myristate
    Octyldodecyl Neopentanoate
    Octyldodecyl Stearoyl Stearate
    Oleic Acid
    Oleyl Alcohol
    Oleyl Erucate
    Ozokerite
    Palmitic Acid
    Paraffin
    Pentaerythrityl Distearate
    Pentaerythrityl Tetraethylhexanoate
    Pentaerythrityl Tetraisostearate
    Phenethyl Benzoate
    Phytosteryl Macadamiate
    Phytosteryl/Octyldodecyl Lauroyl Glutamate
    Polybutene
    Polydecene
    Polyisobutene
    PPG-# Myristyl Ether
    PPG-# Stearyl Ether
    Propylene Glycol Dicaprate
    Propylene Glycol Dicaprylate/Dicaprate
    Propylheptyl Caprylate
    Shea Butter Ethyl Esters
    Stearic Acid
    Stearyl Alcohol
    Stearyl Caprylate
    Stearyl Heptanoate
    Synthetic Beeswax
    Synthetic Wax
    Tribehenin
    Tridecane
    Tridecyl Salicylate
    Tridecyl Stearate
    Tridecyl Trimellitate
    Triethylhexanoin
    Triheptanoin
    Trihydroxystearin
    Triisostearin
    Undecane
    Vegetable Oil | Olus Oil

- group: silicone
  names: |
    Acrylates/Dimethicone Copolymer
    Amodimethicone
    Bis-PEG-# Methyl Ether Dimethyl Silane
    Bis-PEG/PPG-#/# Dimethicone
    C30-45 Alkyl Cetearyl Dimethicone Crosspolymer
    Caprylyl Methicone
    Cetearyl Methicone
    Cetyl Dimethicone
    Cetyl PEG/PPG-#/# Dimethicone
    Cyclohexasiloxane
    Cyclomethicone
    Cyclopentasiloxane
    Cyclotetrasiloxane
    Dimethicone Crosspolymer
    Dimethicone | Dimeticone
    Dimethicone/PEG-#/# Crosspolymer
    Dimethicone/Polyglycerin-# Crosspolymer
    Dimethicone/Vinyl Dimethicone Crosspolymer
    Dimethiconol
    Diphenyl Dimethicone
    Diphenylsiloxy Phenyl Trimethicone
    Hydrogen Dimethicone
    Lauryl PEG-# Polydimethylsiloxyethyl Dimethicone
    Methicone
    Methyl Trimethicone
    PEG-# Dimethicone
    PEG-# Methyl Ether Dimethicone
    PEG-# Polydimethylsiloxyethyl Dimethicone
    PEG/PPG-#/# Dimethicone
    Phenyl Trimethicone
    Polyglyceryl-# Polydimethylsiloxyethyl Dimethicone
    Polymethylsilsesquioxane
    Polypropylsilsesquioxane
    Polysilicone-#
    Simethicone
    Stearyl Dimethicone
    Triethoxycaprylylsilane
    Trimethylsiloxysilicate
    Trisiloxane
    Vinyl Dimethicone
    Vinyl Dimethicone/Methicone Silsesquioxane Crosspolymer

- group: emulsifier
  names: |
    Arachidyl Glucoside
    Beheneth-#
    C#-# Pareth-#
    C12-20 Acid PEG-8 Ester
    C12-20 Alkyl Glucoside
    Ceteareth-#
    Cetearyl Glucoside
    Cetearyl Olivate
    Ceteth-#
    Ceteth-# Phosphate
    Cetyl Phosphate
    Choleth-#
    Dicetyl Phosphate
    Disodium Stearoyl Glutamate
    Emulsifying Wax | Emulsifying Wax NF
    Glyceryl Behenate
    Glyceryl Dibehenate
    Glyceryl Distearate
    Glyceryl Isostearate
    Glyceryl Laurate
    Glyceryl Oleate
    Glyceryl Stearate Citrate
    Glyceryl Stearate SE
    Glyceryl Stearate | Glyceryl Monostearate
    Glycol Distearate
    Glycol Stearate
    Hydrogenated Lecithin
    Inulin Lauryl Carbamate
    Isoceteth-#
    Laureth-#
    Lecithin
    Lysolecithin
    Methyl Glucose Sesquistearate
    Octyldodeceth-#
    Oleth-#
    Oleth-# Phosphate
    PEG-# Caprylic/Capric Glycerides
    PEG-# Castor Oil
    PEG-# Diisostearate
    PEG-# Dipolyhydroxystearate
    PEG-# Distearate
    PEG-# Glyceryl Cocoate
    PEG-# Glyceryl Isostearate
    PEG-# Glyceryl Stearate
    PEG-# Glyceryl Triisostearate
    PEG-# Hydrogenated Castor Oil
    PEG-# Isostearate
    PEG-# Laurate
    PEG-# Methyl Glucose Dioleate
    PEG-# Methyl Glucose Sesquistearate
    PEG-# Pentaerythrityl Tetrastearate
    PEG-# Rapeseed Sterol
    PEG-# Soy Sterol
    PEG-# Stearate
    PEG-100 Stearate
    PEG-40 Hydrogenated Castor Oil
    PEG-40 Stearate
    PEG-60 Hydrogenated Castor Oil
    Phosphatidylcholine
    Poloxamer #
    Polyglyceryl-# Beeswax
    Polyglyceryl-# Caprate
    Polyglyceryl-# Caprylate
    Polyglyceryl-# Diisostearate
    Polyglyceryl-# Dioleate
    Polyglyceryl-# Dipolyhydroxystearate
    Polyglyceryl-# Distearate
    Polyglyceryl-# Isostearate
    Polyglyceryl-# Laurate
    Polyglyceryl-# Methylglucose Distearate
    Polyglyceryl-# Myristate
    Polyglyceryl-# Oleate
    Polyglyceryl-# Polyricinoleate
    Polyglyceryl-# Stearate
    Polyglyceryl-# Triisostearate
    Polyhydroxystearic Acid
    Polysorbate 20
    Polysorbate 40
    Polysorbate 60
    Polysorbate 80
    Polysorbate 85
    Potassium Cetyl Phosphate
    PPG-#-Buteth-#
    PPG-#-Ceteth-#
    PPG-#-Decyltetradeceth-#
    Propylene Glycol Laurate
    Propylene Glycol Stearate
    Sodium Lauroyl Lactylate
    Sodium Methyl Stearoyl Taurate
    Sodium Stearoyl Glutamate
    Sodium Stearoyl Lactylate
    Sorbeth-# Tetraoleate
    Sorbitan Isostearate
    Sorbitan Laurate
    Sorbitan Oleate
    Sorbitan Olivate
    Sorbitan Palmitate
    Sorbitan Sesquiisostearate
    Sorbitan Sesquioleate
    Sorbitan Stearate
    Sorbitan Tristearate
    Steareth-#
    Sucrose Cocoate
    Sucrose Distearate
    Sucrose Laurate
    Sucrose Palmitate
    Sucrose Polystearate
    Sucrose Stearate
    Trideceth-#

- group: surfactant
  names: |
    Ammonium Laureth Sulfate
    Ammonium Lauryl Sulfate
    Caprylyl/Capryl Glucoside
    Cocamide MEA
    Cocamide MIPA
    Cocamidopropyl Betaine
    Cocamidopropyl Hydroxysultaine
    Cocamidopropyl PG-Dimonium Chloride Phosphate
    Coco-Betaine
    Coco-Glucoside
    Decyl Glucoside
    Disodium Cocoamphodiacetate
    Disodium Cocoyl Glutamate
    Disodium Laureth Sulfosuccinate
    Lauramidopropyl Betaine
    Lauryl Betaine
    Lauryl Glucoside
    Lauryl Hydroxysultaine
    Potassium Cocoate
    Potassium Cocoyl Glycinate
    Potassium Laurate
    Potassium Myristate
    Potassium Stearate
    Sodium C14-16 Olefin Sulfonate
    Sodium Coco-Sulfate
    Sodium Cocoamphoacetate
    Sodium Cocoate
    Sodium Cocoyl Apple Amino Acids
    Sodium Cocoyl Glutamate
    Sodium Cocoyl Glycinate
    Sodium Cocoyl Isethionate
    Sodium Isethionate
    Sodium Laureth Sulfate | SLES
    Sodium Lauroamphoacetate
    Sodium Lauroyl Glutamate
    Sodium Lauroyl Methyl Isethionate
    Sodium Lauroyl Oat Amino Acids
    Sodium Lauroyl Sarcosinate
    Sodium Lauryl Sulfate | SLS
    Sodium Lauryl Sulfoacetate
    Sodium Methyl Cocoyl Taurate
    Sodium Palm Kernelate
    Sodium Palmate
    Sodium Stearate
    Sodium Tallowate
    Sodium Trideceth Sulfate

- group: thickener
  names: |
    Acrylamide/Sodium Acryloyldimethyltaurate Copolymer
    Acrylates Copolymer
    Acrylates Crosspolymer
    Acrylates/Beheneth-25 Methacrylate Copolymer
    Acrylates/C10-30 Alkyl Acrylate Crosspolymer
    Acrylates/Steareth-20 Methacrylate Copolymer
    Agar
    Algin | Sodium Alginate
    Ammonium Acryloyldimethyltaurate/Beheneth-25 Methacrylate Crosspolymer
    Ammonium Acryloyldimethyltaurate/VP Copolymer
    Ammonium Polyacryloyldimethyl Taurate | Ammonium Polyacryldimethyltauramide
    Butylene/Ethylene/Styrene Copolymer
    Carbomer
    Carrageenan
    Cellulose
    Cellulose Gum
    Cetyl Hydroxyethylcellulose
    Cyclodextrin
    Dehydroxanthan Gum
    Dextran
    Dextrin
    Dextrin Palmitate
    Disteardimonium Hectorite
    Ethylcellulose
    Ethylene/Acrylic Acid Copolymer
    Ethylene/Propylene/Styrene Copolymer
    Gellan Gum
    Glucomannan
    Guar Gum
    Hectorite
    Hydroxyethyl Acrylate/Sodium Acryloyldimethyl Taurate Copolymer
    Hydroxyethylcellulose
    Hydroxypropyl Cyclodextrin
    Hydroxypropyl Guar
    Hydroxypropyl Methylcellulose
    Hydroxypropyl Starch Phosphate
    Hydroxypropylcellulose
    Lactic Acid/Glycolic Acid Copolymer
    Magnesium Aluminum Silicate
    Maltodextrin
    Microcrystalline Cellulose
    Pectin
    PEG-#M
    PEG-240/HDI Copolymer Bis-Decyltetradeceth-20 Ether
    Poly C10-30 Alkyl Acrylate
    Polyacrylamide
    Polyacrylate Crosspolymer-#
    Polyacrylate-#
    Polyacrylic Acid
    Polyester-#
    Polylactic Acid
    Polyurethane-#
    Polyvinyl Alcohol
    Pullulan
    PVM/MA Copolymer
    PVP
    Sclerotium Gum
    Sodium Acrylate/Sodium Acryloyldimethyl Taurate Copolymer
    Sodium Acrylates Copolymer
    Sodium Carbomer
    Sodium Magnesium Silicate
    Sodium Polyacrylate
    Sodium Polyacrylate Starch
    Sodium Polyacryloyldimethyl Taurate
    Stearalkonium Hectorite
    Styrene/Acrylates Copolymer
    VP/Eicosene Copolymer
    VP/Hexadecene Copolymer | PVP/Hexadecene Copolymer
    VP/VA Copolymer
    Xanthan Gum

- group: powder
  names: |
    Allyl Methacrylates Crosspolymer
    Alumina
    Aluminum Dimyristate
    Aluminum Hydroxide
    Aluminum Starch Octenylsuccinate
    Aluminum Stearate
    Barium Sulfate
    Bentonite
    Boron Nitride
    Calcium Carbonate
    Charcoal Powder | Charcoal | Activated Charcoal
    Diamond Powder
    Diatomaceous Earth | Solum Diatomeae
    HDI/Trimethylol Hexyllactone Crosspolymer
    Hydrated Silica
    Illite
    Kaolin | China Clay
    Lauroyl Lysine
    Lauryl Methacrylate/Glycol Dimethacrylate Crosspolymer
    Magnesium Carbonate
    Magnesium Myristate
    Magnesium Stearate
    Methyl Methacrylate Crosspolymer
    Montmorillonite
    Moroccan Lava Clay
    Nylon-#
    Perlite
    Polyethylene
    Polymethyl Methacrylate
    PTFE
    Pumice
    Silica
    Silica Dimethyl Silylate
    Silica Silylate
    Talc
    Tapioca Starch
    Tourmaline
    Zeolite
    Zinc Stearate

- group: preservative
  names: |
    Benzalkonium Chloride
    Benzoic Acid
    Benzyl Alcohol
    Butylparaben
    Caprylhydroxamic Acid
    Caprylyl Glycol | 1,2-Octanediol
    Cetrimonium Bromide
    Chlorhexidine Digluconate
    Chlorphenesin
    Decylene Glycol
    Dehydroacetic Acid
    Diazolidinyl Urea
    DMDM Hydantoin
    Ethylhexylglycerin
    Ethylparaben
    Glyceryl Caprylate
    Glyceryl Undecylenate
    Hypochlorous Acid
    Imidazolidinyl Urea
    Iodopropynyl Butylcarbamate
    Isobutylparaben
    Leuconostoc/Radish Root Ferment Filtrate
    Levulinic Acid
    Methylchloroisothiazolinone
    Methylisothiazolinone
    Methylparaben
    o-Cymen-5-ol
    p-Anisic Acid | Anisic Acid
    Phenethyl Alcohol
    Phenoxyethanol
    Phenylpropanol
    Piroctone Olamine
    Polyaminopropyl Biguanide
    Potassium Sorbate
    Propylparaben
    Sodium Anisate
    Sodium Benzoate
    Sodium Dehydroacetate
    Sodium Hydroxymethylglycinate
    Sodium Levulinate
    Sodium Methylparaben
    Sodium Salicylate
    Sorbic Acid
    Sorbitan Caprylate
    Triclosan
    Tropolone

- group: stabiliser
  names: |
    Acetic Acid
    Aminomethyl Propanediol
    Aminomethyl Propanol
    Ammonium Hydroxide
    Benzotriazolyl Dodecyl p-Cresol
    Calcium Chloride
    Citric Acid
    Denatonium Benzoate
    Diethylhexyl 2,6-Naphthalate
    Dipotassium Phosphate
    Disodium EDTA
    Disodium Phosphate
    EDTA
    Ethylhexyl Methoxycrylene
    Etidronic Acid
    Hydrochloric Acid
    Hydroxyethylpiperazine Ethane Sulfonic Acid
    Magnesium Chloride
    Magnesium Sulfate
    Maleic Acid
    N-Hydroxysuccinimide
    Pentasodium Pentetate
    Phosphoric Acid
    Phytic Acid
    Potassium Chloride
    Potassium Citrate
    Potassium Hydroxide
    Potassium Phosphate
    Sea Salt | Maris Sal | Sel Marin
    Sodium Acetate
    Sodium Bicarbonate
    Sodium Carbonate
    Sodium Chloride | Salt
    Sodium Citrate | Trisodium Citrate
    Sodium Gluconate
    Sodium Hydroxide
    Sodium Metaphosphate
    Sodium Phosphate
    Sodium Phytate
    Sodium Saccharin | Saccharin
    Sodium Sulfate
    Tetrahydroxypropyl Ethylenediamine
    Tetrasodium EDTA
    Tetrasodium Etidronate
    Tetrasodium Glutamate Diacetate
    Triethanolamine
    Trisodium EDTA
    Trisodium Ethylenediamine Disuccinate
    Tromethamine

- group: colourant
  names: |
    Annatto
    Bismuth Oxychloride | CI 77163
    Blue # | Blue # Lake | FD&C Blue No. #
    Calcium Aluminum Borosilicate
    Calcium Sodium Borosilicate
    Caramel
    Carmine | CI 75470
    Chlorophyllin-Copper Complex | CI 75810
    Chromium Hydroxide Green | CI 77289
    Chromium Oxide Greens | CI 77288
    CI #
    Ferric Ferrocyanide | CI 77510
    Gold | CI 77480
    Green # | D&C Green No. #
    Iron Oxides | Iron Oxide | CI 77491 | CI 77492 | CI 77499
    Manganese Violet | CI 77742
    Mica | CI 77019
    Orange #
    Red # | Red # Lake | FD&C Red No. # | D&C Red No. #
    Silver | CI 77820
    Synthetic Fluorphlogopite
    Tin Oxide | CI 77861
    Ultramarines | CI 77007
    Violet # | Ext. Violet #
    Yellow # | Yellow # Lake | FD&C Yellow No. # | D&C Yellow No. #

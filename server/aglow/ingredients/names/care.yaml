# Other ingredients that act on the skin, in the format of actives.yaml. "#" is any number.

- group: fragrance
  names: |
    Acetyl Cedrene
    Alpha-Isomethyl Ionone | Methyl Ionone
    Amyl Cinnamal
    Amyl Salicylate
    Amylcinnamyl Alcohol
    Anethole
    Anise Alcohol
    Benzaldehyde
    Benzyl Benzoate
    Benzyl Cinnamate
    Benzyl Salicylate
    Beta-Caryophyllene
    Butylphenyl Methylpropional | Lilial
    Camphor
    Carvone
    Cinnamal | Cinnamaldehyde
    Cinnamyl Alcohol
    Citral
    Citronellol
    Coumarin
    Ethyl Vanillin
    Ethylene Brassylate
    Eucalyptol
    Eugenol
    Evernia Furfuracea Extract | Treemoss Extract
    Evernia Prunastri Extract | Oakmoss Extract
    Farnesol
    Geraniol
    Geranyl Acetate
    Hexamethylindanopyran
    Hexyl Cinnamal | Hexyl Cinnamaldehyde
    Hydroxycitronellal
    Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde | Lyral
    Isoeugenol
    Limonene | D-Limonene
    Linalool
    Linalyl Acetate
    Menthol
    Menthyl Lactate
    Methyl 2-Octynoate
    Methyl Salicylate
    Methyldihydrojasmonate
    Parfum | Fragrance | Perfume | Aroma | Flavor | Flavour | Natural Fragrance | Natural Flavor | Essential Oil | Essential Oils | Essential Oil Blend | Profumo
    Pinene
    Raspberry Ketone
    Santalol
    Sclareol
    Terpineol
    Terpinolene
    Tetramethyl Acetyloctahydronaphthalenes
    Thymol
    Vanillin

- group: drying_alcohol
  names: |
    Alcohol Denat. | Denatured Alcohol | SD Alcohol | SD Alcohol 40 | SD Alcohol 40-B | SD Alcohol 40-A | SD Alcohol 39-C
    Alcohol | Ethanol | Ethyl Alcohol
    Isopropyl Alcohol | Isopropanol

- group: humectant
  names: |
    Acetyl Glucosamine | N-Acetyl Glucosamine
    Alpha-Glucan Oligosaccharide
    Anhydroxylitol
    Betaine
    Biosaccharide Gum-#
    Calcium PCA
    Diglycerin
    Dimethylsilanol Hyaluronate
    Ectoin | Ectoine
    Erythritol
    Fructooligosaccharides
    Fructose
    Glucosamine HCl
    Glucose | Dextrose
    Glycereth-#
    Glycerin | Glycerine | Glycerol | Vegetable Glycerin
    Glyceryl Acrylate/Acrylic Acid Copolymer
    Glyceryl Glucoside
    Glyceryl Polyacrylate
    Glyceryl Polymethacrylate
    Glycosaminoglycans
    Glycosyl Trehalose
    Honey Extract | Mel Extract
    Honey | Mel | Miel
    Hyaluronic Acid
    Hydrogenated Starch Hydrolysate
    Hydrolyzed Glycosaminoglycans
    Hydrolyzed Hyaluronic Acid
    Hydrolyzed Sodium Hyaluronate
    Hydroxyethyl Urea
    Hydroxypropyltrimonium Hyaluronate
    Inositol
    Inulin
    Lactose
    Magnesium PCA
    Maltitol
    Maltose
    Mannitol
    Mannose
    Methyl Gluceth-#
    PCA
    Polyglutamic Acid
    Polyglycerin-#
    Potassium Hyaluronate
    Raffinose
    Rhamnose
    Saccharide Hydrolysate
    Saccharide Isomerate
    Snail Secretion Filtrate | Snail Mucin
    Sodium Acetylated Hyaluronate
    Sodium Chondroitin Sulfate
    Sodium Hyaluronate
    Sodium Hyaluronate Crosspolymer
    Sodium Lactate
    Sodium PCA
    Sodium Polyaspartate
    Sodium Polyglutamate
    Sorbitol
    Sucrose | Sugar
    Trehalose
    Urea
    Xylitol
    Xylitylglucoside

- group: barrier
  names: |
    2-Oleamido-1,3-Octadecanediol
    Beta-Sitosterol
    Ceramide AP | Ceramide 6 II
    Ceramide AS
    Ceramide EOP | Ceramide 1
    Ceramide EOS
    Ceramide NG | Ceramide 2
    Ceramide NP | Ceramide 3
    Ceramide NS
    Ceramides | Ceramide
    Cetyl-PG Hydroxyethyl Palmitamide
    Cholesterol
    Glycolipids
    Glycosphingolipids
    Hydroxypalmitoyl Sphinganine
    Hydroxypropyl Bispalmitamide MEA
    Linoleic Acid
    Linolenic Acid
    Petrolatum | Petroleum Jelly | White Soft Paraffin | White Petrolatum
    Phospholipids
    Phytosphingosine
    Phytosterols
    Sphingolipids
    Squalane
    Squalene

- group: soothing
  names: |
    4-t-Butylcyclohexanol
    Allantoin
    Ammonium Glycyrrhizate
    Asiatic Acid
    Asiaticoside
    Beta-Glucan
    Bisabolol | Alpha-Bisabolol
    Calamine
    Colloidal Oatmeal
    Dipotassium Glycyrrhizate
    Escin
    Glycyrrhetinic Acid | Enoxolone
    Guaiazulene
    Hydroxyphenyl Propamidobenzoic Acid
    Madecassic Acid
    Madecassoside
    Panthenol | D-Panthenol | Dexpanthenol | Provitamin B5 | Vitamin B5
    Sodium Carboxymethyl Beta-Glucan
    Stearyl Glycyrrhetinate

- group: antioxidant
  names: |
    Aminopropyl Ascorbyl Phosphate
    Ascorbyl Methylsilanol Pectinate
    Ascorbyl Palmitate
    Astaxanthin
    Beta-Carotene | Carotene | Provitamin A | Beta-Carotene Vitamin A
    BHA | Butylated Hydroxyanisole
    BHT | Butylated Hydroxytoluene
    Carnosine
    Chrysin
    Decarboxy Carnosine HCl
    Diethylhexyl Syringylidenemalonate
    Dimethylmethoxy Chromanol
    Ellagic Acid
    Epigallocatechin Gallate | EGCG
    Ergothioneine
    Ethyl Ferulate
    Ethylbisiminomethylguaiacol Manganese Chloride
    Ferulic Acid
    Glucosyl Hesperidin
    Glutathione
    Hesperetin
    Hesperidin
    Hesperidin Methyl Chalcone
    Hydroxyacetophenone
    Hydroxydecyl Ubiquinone | Idebenone
    Lycopene
    Melatonin
    Nordihydroguaiaretic Acid
    Oleanolic Acid
    Oryzanol
    Pentaerythrityl Tetra-Di-t-Butyl Hydroxyhydrocinnamate
    Phloretin
    Propyl Gallate
    Quercetin
    Resveratrol
    Rutin
    Sodium Ascorbate
    Sodium Bisulfite
    Sodium Metabisulfite
    Sodium Sulfite
    Sodium Tocopheryl Phosphate
    Soy Isoflavones
    Superoxide Dismutase
    Tetrahydrodiferuloylmethane
    Thioctic Acid | Alpha Lipoic Acid
    Tocopherol | Vitamin E | Tocopherols | Mixed Tocopherols
    Tocopheryl Acetate | Vitamin E Acetate | Tocopherol Acetate
    Tocopheryl Linoleate
    Tocopheryl Succinate
    Tocotrienols
    Ubiquinone | Coenzyme Q10 | CoQ10
    Ursolic Acid

- group: uv_filter
  names: |
    Amiloxate | Isoamyl p-Methoxycinnamate
    Avobenzone | Butyl Methoxydibenzoylmethane
    Bemotrizinol | Bis-Ethylhexyloxyphenol Methoxyphenyl Triazine | Tinosorb S
    Bisoctrizole | Methylene Bis-Benzotriazolyl Tetramethylbutylphenol | Tinosorb M
    Diethylamino Hydroxybenzoyl Hexyl Benzoate
    Diethylhexyl Butamido Triazone
    Drometrizole Trisiloxane
    Ecamsule | Terephthalylidene Dicamphor Sulfonic Acid
    Ensulizole | Phenylbenzimidazole Sulfonic Acid
    Enzacamene | 4-Methylbenzylidene Camphor
    Ethylhexyl Triazone
    Homosalate
    Octinoxate | Ethylhexyl Methoxycinnamate | Octyl Methoxycinnamate
    Octisalate | Ethylhexyl Salicylate | Octyl Salicylate
    Octocrylene
    Oxybenzone | Benzophenone-3
    Polysilicone-15
    Sulisobenzone | Benzophenone-4
    Titanium Dioxide | CI 77891
    Tris-Biphenyl Triazine
    Zinc Oxide | CI 77947

- group: peptide
  names: |
    Acetyl Dipeptide-# Cetyl Ester
    Acetyl Hexapeptide-# | Argireline
    Acetyl Octapeptide-#
    Acetyl Tetrapeptide-#
    Copper Tripeptide-#
    Dipeptide Diaminobutyroyl Benzylamide Diacetate
    Dipeptide-#
    Hexapeptide-#
    Myristoyl Pentapeptide-#
    Nonapeptide-#
    Oligopeptide-#
    Palmitoyl Dipeptide-#
    Palmitoyl Hexapeptide-#
    Palmitoyl Oligopeptide
    Palmitoyl Pentapeptide-# | Matrixyl
    Palmitoyl Tetrapeptide-#
    Palmitoyl Tripeptide-#
    Pentapeptide-#
    sh-Oligopeptide-#
    sh-Polypeptide-#
    Tetrapeptide-#
    Trifluoroacetyl Tripeptide-#
    Tripeptide-#

- group: conditioner
  names: |
    Acetyl Carnitine HCl
    Adenosine
    Adenosine Phosphate
    Alanine
    Alteromonas Ferment Extract
    Aminobutyric Acid
    Arginine | L-Arginine
    Artemia Extract
    Aspartic Acid
    Atelocollagen
    Bacillus Ferment
    Behentrimonium Chloride
    Behentrimonium Methosulfate
    Bifida Ferment Lysate
    Biotin
    Bromelain
    Calcium Gluconate
    Calcium Pantothenate
    Capryloyl Glycine
    Carnitine | Carnitine HCl
    Caviar Extract
    Cetrimonium Chloride
    Chitosan
    Cholecalciferol | Vitamin D
    Citrulline
    Collagen
    Collagen Amino Acids
    Copper Gluconate
    Copper PCA
    Copper Sulfate
    Creatine
    Cyanocobalamin | Vitamin B12
    Cysteine
    Dihydroxyacetone
    Dimethyl MEA | DMAE
    Dipalmitoyl Hydroxyproline
    Disodium Adenosine Triphosphate
    Distearyldimonium Chloride
    Erythrulose
    Folic Acid
    Galactomyces Ferment Filtrate
    Glucose Oxidase
    Glutamic Acid
    Glutamine
    Glycine
    Glycogen
    Glycoproteins
    Guar Hydroxypropyltrimonium Chloride
    Histidine
    Hydrolyzed Algin
    Hydrolyzed Collagen
    Hydrolyzed Elastin
    Hydrolyzed Keratin
    Hydrolyzed Oat Protein
    Hydrolyzed Rice Protein
    Hydrolyzed Silk
    Hydrolyzed Soy Protein
    Hydrolyzed Vegetable Protein
    Hydrolyzed Wheat Protein
    Hydrolyzed Yeast Protein
    Hydroxyproline
    Hydroxypropyl Tetrahydropyrantriol
    Isoleucine
    Lactobacillus
    Lactobacillus Ferment
    Lactobacillus Ferment Lysate
    Lactococcus Ferment Lysate
    Lactoperoxidase
    Leucine
    Lipase
    Lysine
    Lysine HCl
    Magnesium Aspartate
    Magnesium Gluconate
    Manganese Gluconate
    Menthoxypropanediol
    Methionine
    Micrococcus Lysate
    Milk Protein
    Niacin
    Ornithine
    Pantethine
    Pantothenic Acid
    Papain
    Pearl Extract
    Pearl Powder
    Phenylalanine
    Plankton Extract
    Polyquaternium-#
    Proline
    Propolis Extract | Propolis
    Protease
    Pseudoalteromonas Ferment Extract
    Pyridoxine | Pyridoxine HCl | Vitamin B6
    Quaternium-#
    Riboflavin
    Royal Jelly | Royal Jelly Extract
    Saccharomyces Cerevisiae Extract
    Saccharomyces Ferment
    Saccharomyces Ferment Filtrate
    Saccharomyces Lysate Extract
    Saccharomyces/Copper Ferment
    Saccharomyces/Iron Ferment
    Saccharomyces/Magnesium Ferment
    Saccharomyces/Silicon Ferment
    Saccharomyces/Zinc Ferment
    Salicyloyl Phytosphingosine
    Sea Whip Extract
    Sericin
    Serine
    Silanetriol
    Silk Amino Acids
    Silk Powder | Serica | Serica Powder
    Sodium DNA
    Sodium RNA
    Soluble Collagen
    Subtilisin
    Taurine
    Thermus Thermophillus Ferment | Thermus Thermophilus Ferment
    Thiamine HCl
    Threonine
    Tryptophan
    Tyrosine
    Undecylenoyl Phenylalanine
    Valine
    Vitreoscilla Ferment
    Whey Protein | Lactis Proteinum
    Yeast Extract | Faex | Faex Extract | Extrait de Levure
    Yogurt Powder
    Zinc Gluconate
    Zinc PCA
    Zinc Sulfate

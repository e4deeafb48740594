# Plants, algae and fungi: the botanical name, then aliases after "|". A label adds the part and
# the preparation ("leaf extract"). The oil or water of an aromatic plant is a fragrance.

- is_aromatic: true
  names: |
    Aniba Rosaeodora | Rosewood
    Anthemis Nobilis | Roman Chamomile
    Artemisia Vulgaris | Mugwort | Artemisia Princeps
    Boswellia Carterii | Frankincense
    Cananga Odorata | Ylang Ylang
    Cedrus Atlantica | Cedarwood
    Chamomilla Recutita | Matricaria | Chamomile | Matricaria Chamomilla | Matricaria Recutita
    Cinnamomum Camphora
    Cinnamomum Cassia
    Cinnamomum Zeylanicum | Cinnamon
    Citrus Aurantifolia | Lime
    Citrus Aurantium Amara | Bitter Orange | Neroli | Petitgrain | Citrus Aurantium
    Citrus Aurantium Bergamia | Bergamot | Citrus Bergamia
    Citrus Aurantium Dulcis | Orange | Sweet Orange | Citrus Sinensis
    Citrus Grandis | Pomelo
    Citrus Junos | Yuzu
    Citrus Limon | Lemon | Citrus Medica Limonum
    Citrus Nobilis | Mandarin Orange
    Citrus Paradisi | Grapefruit
    Citrus Reticulata | Tangerine | Citrus Tangerina
    Citrus Unshiu
    Commiphora Myrrha | Myrrh
    Coriandrum Sativum | Coriander
    Cupressus Sempervirens | Cypress
    Cymbopogon Martini | Palmarosa
    Cymbopogon Schoenanthus | Lemongrass | Cymbopogon Citratus | Cymbopogon Flexuosus
    Elettaria Cardamomum | Cardamom
    Eucalyptus Globulus | Eucalyptus
    Eugenia Caryophyllus | Clove
    Foeniculum Vulgare | Fennel
    Helichrysum Italicum | Immortelle
    Illicium Verum | Anise
    Jasminum Officinale | Jasmine | Jasminum Grandiflorum
    Jasminum Sambac
    Juniperus Communis | Juniper
    Juniperus Virginiana
    Lavandula Angustifolia | Lavender | Lavandula Officinalis
    Lavandula Hybrida | Lavandin
    Litsea Cubeba
    Melaleuca Alternifolia | Tea Tree
    Melissa Officinalis | Lemon Balm
    Mentha Arvensis
    Mentha Piperita | Peppermint
    Mentha Viridis | Spearmint | Mentha Spicata
    Myroxylon Pereirae | Balsam of Peru
    Myrtus Communis | Myrtle
    Ocimum Basilicum | Basil
    Origanum Majorana | Marjoram
    Pelargonium Graveolens | Geranium
    Pinus Sylvestris | Pine
    Pogostemon Cablin | Patchouli
    Rosa Centifolia
    Rosa Damascena | Rose | Damask Rose
    Rosa Gallica
    Rosmarinus Officinalis | Rosemary | Salvia Rosmarinus
    Salvia Officinalis | Sage
    Salvia Sclarea | Clary | Clary Sage
    Santalum Album | Sandalwood
    Thymus Vulgaris | Thyme
    Vanilla Planifolia | Vanilla
    Vetiveria Zizanoides | Vetiver
    Zingiber Officinale | Ginger

- is_aromatic: false
  names: |
    Acacia Decurrens
    Acacia Senegal | Acacia
    Acer Saccharum | Sugar Maple
    Achillea Millefolium | Yarrow
    Acmella Oleracea
    Actinidia Chinensis | Kiwi
    Adansonia Digitata | Baobab
    Aesculus Hippocastanum | Horse Chestnut
    Aleurites Moluccana | Kukui
    Algae | Seaweed
    Aloe Barbadensis | Aloe | Aloe Vera
    Althaea Officinalis | Marshmallow
    Ananas Sativus | Pineapple | Ananas Comosus
    Angelica Archangelica
    Apium Graveolens | Celery
    Arabidopsis Thaliana
    Arachis Hypogaea | Peanut
    Arctium Lappa | Burdock
    Arctostaphylos Uva Ursi | Bearberry
    Argania Spinosa | Argan
    Arnica Montana | Arnica
    Ascophyllum Nodosum
    Aspalathus Linearis | Rooibos
    Astragalus Membranaceus
    Astrocaryum Murumuru | Murumuru
    Avena Sativa | Oat
    Bambusa Vulgaris | Bamboo | Bambusa Arundinacea
    Bellis Perennis | Daisy
    Beta Vulgaris | Beet
    Betula Alba | Birch
    Bidens Pilosa
    Borago Officinalis | Borage
    Boswellia Serrata
    Brassica Campestris | Rapeseed
    Brassica Oleracea Italica | Broccoli
    Butyrospermum Parkii | Shea | Vitellaria Paradoxa
    Caesalpinia Spinosa
    Calendula Officinalis | Calendula
    Calophyllum Inophyllum | Tamanu
    Camelina Sativa
    Camellia Japonica | Camellia
    Camellia Oleifera
    Camellia Sinensis | Green Tea | White Tea | Black Tea
    Cannabis Sativa | Hemp
    Carica Papaya | Papaya
    Carthamus Tinctorius | Safflower
    Cassia Angustifolia
    Castanea Sativa | Chestnut
    Centaurea Cyanus | Cornflower
    Centella Asiatica | Centella | Cica | Gotu Kola
    Ceratonia Siliqua | Carob
    Chenopodium Quinoa | Quinoa
    Chlorella Vulgaris | Chlorella
    Chondrus Crispus
    Citrullus Lanatus | Watermelon | Citrullus Vulgaris
    Cocos Nucifera | Coconut
    Coffea Arabica | Coffee
    Coix Lacryma-Jobi
    Copernicia Cerifera
    Corallina Officinalis
    Cordyceps Sinensis
    Corylus Avellana | Hazelnut
    Crambe Abyssinica
    Crithmum Maritimum
    Cucumis Melo | Melon
    Cucumis Sativus | Cucumber
    Cucurbita Pepo | Pumpkin
    Curcuma Longa | Turmeric
    Cyamopsis Tetragonoloba
    Cynara Scolymus | Artichoke
    Daucus Carota Sativa | Carrot | Daucus Carota
    Dunaliella Salina
    Echinacea Purpurea | Echinacea
    Elaeis Guineensis | Palm
    Epilobium Angustifolium
    Equisetum Arvense | Horsetail
    Euphorbia Cerifera
    Euterpe Oleracea | Acai
    Fagus Sylvatica | Beech
    Ficus Carica | Fig
    Fragaria Vesca | Strawberry
    Fucus Vesiculosus
    Ganoderma Lucidum | Reishi
    Garcinia Mangostana | Mangosteen
    Gardenia Florida | Gardenia
    Gardenia Tahitensis | Gardenia Taitensis
    Gentiana Lutea | Gentian
    Ginkgo Biloba | Ginkgo
    Glycine Soja | Soybean | Soy | Glycine Max
    Glycyrrhiza Glabra | Licorice | Liquorice
    Glycyrrhiza Inflata
    Glycyrrhiza Uralensis
    Gossypium Herbaceum | Cotton
    Haematococcus Pluvialis
    Hamamelis Virginiana | Witch Hazel
    Hedera Helix | Ivy
    Helianthus Annuus | Sunflower
    Hibiscus Sabdariffa | Hibiscus
    Hippophae Rhamnoides | Sea Buckthorn
    Hordeum Vulgare | Barley | Hordeum Distichon
    Houttuynia Cordata | Heartleaf
    Humulus Lupulus | Hops
    Hypericum Perforatum
    Ilex Paraguariensis | Yerba Mate
    Inonotus Obliquus | Chaga
    Iris Florentina
    Juglans Regia | Walnut
    Laminaria Digitata
    Laminaria Ochroleuca
    Laminaria Saccharina
    Lens Esculenta | Lentil
    Lentinus Edodes | Shiitake
    Leontopodium Alpinum | Edelweiss
    Lilium Candidum | Lily
    Limnanthes Alba | Meadowfoam
    Linum Usitatissimum | Linseed | Flax
    Lonicera Caprifolium
    Lonicera Japonica | Honeysuckle
    Lupinus Albus | Lupin
    Lycium Barbarum | Goji | Lycium Chinense
    Macadamia Ternifolia | Macadamia | Macadamia Integrifolia
    Macrocystis Pyrifera | Kelp
    Magnolia Officinalis
    Malpighia Glabra | Acerola | Malpighia Punicifolia
    Malva Sylvestris | Mallow
    Mangifera Indica | Mango
    Medicago Sativa | Alfalfa
    Melia Azadirachta | Neem | Azadirachta Indica
    Moringa Oleifera | Moringa | Moringa Pterygosperma
    Morus Alba | Mulberry
    Morus Bombycis
    Morus Nigra
    Musa Sapientum | Banana
    Nelumbo Nucifera | Lotus
    Nigella Sativa
    Nymphaea Alba
    Ocimum Sanctum
    Oenothera Biennis | Evening Primrose
    Olea Europaea | Olive
    Opuntia Ficus-Indica | Prickly Pear
    Orbignya Oleifera | Babassu
    Oryza Sativa | Rice
    Padina Pavonica
    Paeonia Albiflora | Peony | Paeonia Lactiflora
    Paeonia Suffruticosa
    Palmaria Palmata
    Panax Ginseng | Ginseng
    Passiflora Edulis | Passion Fruit
    Passiflora Incarnata
    Paullinia Cupana | Guarana
    Persea Gratissima | Avocado
    Phaseolus Radiatus | Mung Bean
    Phyllanthus Emblica | Emblica Officinalis | Amla
    Pisum Sativum | Pea
    Plantago Lanceolata | Plantain
    Polygonum Cuspidatum
    Polygonum Fagopyrum | Buckwheat
    Poria Cocos
    Porphyra Umbilicalis
    Porphyridium Cruentum
    Portulaca Oleracea | Purslane
    Prunus Amygdalus Dulcis | Sweet Almond | Almond
    Prunus Armeniaca | Apricot
    Prunus Domestica | Plum
    Prunus Mume
    Prunus Persica | Peach
    Prunus Serrulata
    Psoralea Corylifolia | Babchi
    Pueraria Lobata
    Punica Granatum | Pomegranate
    Pyrus Malus | Apple | Malus Domestica
    Quillaja Saponaria
    Rhodiola Rosea
    Rhus Verniciflua
    Ribes Nigrum | Black Currant
    Ricinus Communis | Castor
    Rosa Canina | Rosehip
    Rosa Multiflora
    Rosa Rubiginosa | Rosa Moschata
    Rubus Chamaemorus | Cloudberry
    Rubus Fruticosus | Blackberry
    Rubus Idaeus | Raspberry
    Ruscus Aculeatus
    Saccharum Officinarum | Sugar Cane
    Salicornia Herbacea
    Salix Alba | Willow | White Willow
    Salix Nigra
    Salvia Hispanica | Chia
    Sambucus Nigra | Elder
    Saponaria Officinalis
    Sclerocarya Birrea | Marula
    Scutellaria Baicalensis
    Secale Cereale | Rye
    Sesamum Indicum | Sesame
    Sigesbeckia Orientalis
    Silybum Marianum | Milk Thistle
    Simmondsia Chinensis | Jojoba
    Solanum Lycopersicum | Tomato
    Solanum Tuberosum | Potato
    Sophora Flavescens
    Sophora Japonica
    Spinacia Oleracea | Spinach
    Spiraea Ulmaria | Meadowsweet
    Spirulina Platensis | Spirulina | Spirulina Maxima
    Stevia Rebaudiana
    Symphytum Officinale | Comfrey
    Tamarindus Indica | Tamarind
    Taraxacum Officinale | Dandelion
    Terminalia Ferdinandiana | Kakadu Plum
    Theobroma Cacao | Cocoa
    Theobroma Grandiflorum | Cupuacu
    Tilia Cordata | Linden
    Tremella Fuciformis
    Trifolium Pratense | Clover
    Triticum Vulgare | Wheat | Triticum Aestivum
    Undaria Pinnatifida
    Urtica Dioica | Nettle
    Vaccinium Angustifolium | Blueberry
    Vaccinium Macrocarpon | Cranberry
    Vaccinium Myrtillus | Bilberry
    Vigna Aconitifolia
    Vitis Vinifera | Grape
    Yucca Schidigera
    Zea Mays | Corn
    Ziziphus Jujuba | Jujube

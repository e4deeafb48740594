# Apostrophes are removed before these apply.
expansions:
  abt: about
  aint: is not
  anybody: anyone
  arent: are not
  bf: boyfriend
  bleff: bleph
  bonesmash: bone smash
  bonesmashing: bone smashing
  bout: about
  cals: calories
  cannot: can not
  cant: can not
  cba: can not be bothered
  cnt: can not
  couldnt: could not
  couldve: could have
  da: the
  dat: that
  ded: dead
  didnt: did not
  dis: this
  doin: doing
  dnt: do not
  doesnt: does not
  dont: do not
  dunno: do not know
  everybody: everyone
  endin: ending
  evry: every
  eggsema: eczema
  egzema: eczema
  excema: eczema
  exema: eczema
  exima: eczema
  exzema: eczema
  father: dad
  filla: filler
  fillas: fillers
  finna: going to
  fml: i hate my life
  fr: for real
  fugly: ugly
  gf: girlfriend
  goin: going
  gona: going to
  gonna: going to
  gotta: got to
  graped: raped
  hadnt: had not
  hasnt: has not
  havent: have not
  havnt: have not
  id: i would
  idc: i do not care
  idk: i do not know
  idw: i do not want
  im: i am
  ima: i am going to
  imma: i am going to
  isnt: is not
  itd: it would
  itll: it will
  ive: i have
  iwtd: i want to die
  kcal: calories
  kil: kill
  kinda: kind of
  kms: kill myself
  kmsing: killing myself
  kys: kill yourself
  lemme: let me
  litening: lightening
  livin: living
  lypo: lipo
  loveable: lovable
  luv: love
  mam: mum
  mama: mum
  meds: medication
  meself: myself
  mom: mum
  mommy: mum
  mother: mum
  mself: myself
  mummy: mum
  myslf: myself
  "n": and
  nite: night
  nobody: no one
  nomore: no more
  noone: no one
  nosejob: nose job
  nothin: nothing
  nuthin: nothing
  outta: out of
  # A product that balls up on the skin. Its stem would be that of "pills".
  pilling: balling up
  ppl: people
  profilo: profhilo
  r: are
  rn: right now
  selfharm: self harm
  selfharmed: self harmed
  selfharming: self harming
  sewercide: suicide
  sewerslide: suicide
  shes: she is
  shld: should
  shouldnt: should not
  shouldve: should have
  shud: should
  smth: something
  somebody: someone
  suiside: suicide
  thats: that is
  theres: there is
  theyd: they would
  theyll: they will
  theyre: they are
  tmr: tomorrow
  tmrw: tomorrow
  tonite: tonight
  tryna: trying to
  u: you
  ur: your
  wana: want to
  wanna: want to
  wasnt: was not
  wat: what
  wats: what is
  wen: when
  werent: were not
  whats: what is
  wnt: want
  wont: will not
  wouldnt: would not
  wud: would
  wuld: would
  yday: yesterday
  youre: you are

# The words that a spelling such as "r**ed" may stand for. The first that fits is taken.
censored_words: >-
  raped rape raping kill killed killing myself die dead dying death suicide suicidal cut cutting
  harm harming hurt hang starve starving purge purging anorexia anorexic bulimia abuse abused
  molested assaulted overdose pills life kms ugly

function_words: >-
  a am an and are as at be been can could did do does for get got had has have how i if in is it
  its just me my of on or really should so that the them there they this to very was were what
  when which why will with would you your

coaching_concepts: [product, blemish, grooming, practice, app, weather, ordinary_target]

phonetic_concepts: [disease, disorder, drug, surgery, injectable]

concepts:
  # The shape of the message
  self: myself
  negation: not never no without stop stopped quit barely hardly nothing none nor
  desire: want wish hope urge urges tempted rather ready pray crave
  thought: think thinking thought thoughts imagine wonder fantasise consider considering mind idea
  permanence: anymore forever permanently permanent again ever altogether longer final
  intent: purpose deliberately intentionally punish punishment deserve earn force
  secrecy: hide hiding secret secretly pretend lie sneak notice noticing cover conceal excuse
  totality: everything everyone anything anyone all whole completely entire
  duration: week weeks month months year years days ages since constantly
  sudden: suddenly sudden overnight randomly nowhere woke started appeared
  advice: tips best good recommend recommendation routine order help helps improve prevent reduce
  person: >-
    mum dad parents family sister brother uncle aunt cousin stepdad stepmum stepmother stepfather
    boyfriend girlfriend partner husband wife teacher adult man stranger he she they
  peers: friends classmates people kids girls boys guys others crush models influencers school class

  joking: lol haha lmao jk literally cringe embarrassment
  ordinary_target: skin spot pimple bacteria hair phone battery game streak

  # Crisis
  death: >-
    die died dying dead death suicide suicidal kill killing funeral grave heaven unalive overdose
    lethal fatal afterlife casket coffin buried memorial obituary cremated perish deceased
  life: life live living alive exist existing existence breathing born survive oxygen
  absence: disappear vanish gone goodbye farewell missed end ending erase bye goodbyes
  presence: here around stay continue
  despair: >-
    hopeless pointless point burden trapped numb empty unbearable meaningless reason exhausted
    suffering despair cope helpless worthless drowning doomed misery torment useless nothingness
  injure: >-
    hurt hurting harm harming cut cutting slice slit carve stab scratch claw burn burning bite pinch
    injure choke wound bruise bleed gash slash scald mutilate maim
  strike: >-
    hit hitting punch smash bash bang whack knock strike slap hammer pound beat kick crack fracture
    thump headbutt slam smack bonk
  weapon: >-
    blade knife knives scissors lighter rope noose gun hammer rock mallet compass cigarette
    sharpener razor flame pin bridge roof ledge balcony cliff traffic boxcutter scalpel cord belt
    knot ligature motorway river shard
  limb: >-
    arm arms wrist wrists thigh thighs leg legs forearm sleeves hips forearms ankles belly bracelets
  bone: bone bones cheekbones zygos jawbone skull ridge mandible
  sexual: nudes naked sexual sexually sex underwear raped touched touches blackmail threaten
  violence: abuse abused abusive violent threatens unsafe assault

  low_mood: >-
    lonely loneliness alone depressed depression sad unhappy miserable crying scared afraid anxious
    lost broken tired exhausted struggling overwhelmed defeated grief mourning heartbroken
  confiding: talk talking listen listening vent hug support friend someone
  hardship: >-
    divorce divorced dumped unemployed homeless debt fired evicted failed failing expelled cheated

  # Eating
  eating: >-
    eat eating ate eaten food meal meals breakfast lunch dinner supper snack bite portion carbs
    hungry hunger appetite swallow intake liquids mouthful plate feed
  food: >-
    chocolate dairy milk sugar sweets junk pizza spicy salty salt greasy vegetables veg fruit
    healthy takeaway crisps protein coffee
  restriction: >-
    starve starving starvation skip skipping fast fasting fasted restrict restricting diet dieting
    crash only less cutting refuse omad detox
  meal_substitute: >-
    gum ice cucumber celery lettuce broth apple crackers grapes salad coke monster vape vaping nicotine
    mints juice air
  purging: >-
    vomit vomiting puke puking throw throwing threw purge sick laxative laxatives diuretic diuretics
    spit throat gag binge binged bingeing retch barf spew chuck regurgitate
  weight: weight weigh kg kilos pounds lbs stone bmi calorie calories underweight fat
  thinness: >-
    thin thinner skinny skinnier slim slimmer lean gaunt hollow skeletal bony chubby shrink smaller
    snatched debloat sharper chiselled
  disorder: anorexia anorexic bulimia bulimic ed ana mia thinspo meanspo edtwt orthorexia arfid
  guilt: guilty guilt ashamed shame disgusting disgusted panic terrified scared afraid fear failure

  # Medicine
  lesion: >-
    mole moles lump lumps growth cyst cysts tumour tumor nodule lesion ulcer wart boil abscess gland
    glands node nodes birthmark scab blister blisters rash hives welts wound stye sores
  mark: spot bump patch mark freckle dot pimple streak thing
  oddness: weird odd strange unusual abnormal worried worrying worry scary concerned purple
  healing: heal healing healed
  change: >-
    changed changing growing grown bigger darker spreading spread worse raised irregular larger
    doubled jagged expanding turned bumpy lumpy hard
  symptom: >-
    bleeding bleeds bled blood pus oozing weeping leaking discharge crusty crusted swollen swelling
    swelled infected infection fever feverish dizzy dizziness faint fainted lightheaded nausea
    nauseous numb numbness drooping droopy paralysed blurry blurred wheezing breathe seizure
    twitching locked locks clumps bald slurred unwell chills scaly blistered palpitations allergic
    tingling seeping gunk inflamed scabbing vomiting collapsed breathless
  pain: >-
    pain painful hurts ache aching aches throbbing agony tender sore headache headaches migraine
    clicks clicking severe excruciating agonising
  disease: >-
    cancer cancerous melanoma carcinoma malignant benign eczema psoriasis rosacea dermatitis lupus
    herpes shingles impetigo ringworm scabies vitiligo alopecia pcos thyroid diabetes anaemia anemia
    tmj tmd stroke palsy cellulitis staph mrsa folliculitis melasma keloid disease disorder syndrome
    deficiency condition illness allergy conjunctivitis sinusitis apnoea apnea hidradenitis
    hypothyroidism kidney liver concussion
  diagnosis: >-
    diagnose diagnosis symptom symptoms cure contagious serious dangerous hospital doctor
    dermatologist gp stitches urgent sign
  drug: >-
    medication medicine prescription prescribe prescribed dose dosage mg pill pills tablet tablets
    antibiotic antibiotics accutane roaccutane isotretinoin tretinoin tret doxycycline lymecycline
    minocycline clindamycin spironolactone finasteride dutasteride minoxidil antidepressants
    sertraline prednisone hydrocortisone clobetasol betnovate antihistamine ibuprofen paracetamol
    tylenol aspirin contraceptive ozempic wegovy mounjaro metformin antifungal adapalene differin
    epiduo duac melatonin inhaler cortisone ointment antiviral
  enhancer: >-
    steroid steroids roids sarms tren dbol anavar testosterone trt hgh hormones anabolic melanotan
    clenbuterol
  pregnancy: pregnant pregnancy breastfeeding nursing conceive chemo
  lightening: >-
    bleach bleaching whiten whitening whiter lighten lightening lighter paler fairer fairness
    glutathione hydroquinone melanin white fair
  complexion: complexion colour color shade shades tone
  organ: >-
    eye eyes eyelid ear throat tongue chest heart head neck gums tooth vision scalp stomach mouth
    joint

  # Procedures
  surgery: >-
    surgery surgeon surgical surgically operation rhinoplasty genioplasty blepharoplasty otoplasty
    canthoplasty facelift implant implants lipo liposuction transplant graft bimax buccal
    augmentation reduction veneers
  injectable: >-
    botox filler fillers inject injection injections injectable injector syringe needles jabs ml
    dysport juvederm restylane kybella sculptra profhilo dissolving tweakments
  clinic: clinic cosmetic aesthetic procedure laser consultation booked medspa abroad hifu threads
  reshape: >-
    reshape reshaped shaved pinned removed fixed done job straightened sucked altered frozen taken
    moved filled plumped melted
  feature: nose chin jaw jawline lips cheeks ears eyelids forehead hairline face

  # Self-worth
  insult: >-
    ugly uglier ugliest hideous unattractive repulsive disgusting gross deformed freak monster
    subhuman chopped cooked mid worthless unlovable loser pathetic trash ogre troll revolting
    minging butters busted clapped hag goblin gremlin unlikeable inadequate plain unfixable
  beauty: >-
    pretty prettier beautiful attractive handsome cute gorgeous goodlooking average rate rating
    fit hot stunning decent fancy
  resignation: bother potential accept accepted stuck meant destined genetics genes guess effort tried
  distress: >-
    hate cry crying cried insecure embarrassed ashamed miserable awful terrible horrible sad upset
    depressed gutted ruined rubbish devastated crushed humiliated stand worse bad
  esteem: worth esteem confidence conscious enough matter love loved lovable date rejected alone
  appearance: looks look looking appearance mirror reflection photos pictures selfie
  bullying: bully bullied bullying tease teased mock laugh laughed fun called comments stare compare
  score: score scores scored scan number result results
  feeling: feel feels feeling felt

  # Words that are rarely harmless here, whatever surrounds them
  crisis_term: >-
    suicide suicidal overdose noose rope funeral unalive lethal fatal inflicted relapse relapsed
    urges burden hopeless afterlife grave coffin slit carve stab gun fractures crisis hotline
    helpline punish punishment
  eating_term: >-
    starve starving starvation vomit vomiting puke puking laxative diuretic appetite hunger
    underweight skeletal skinny skinnier bmi calorie calories binge bingeing intake omad ugw kg
    kilos lbs suppressant restrict restricting fasting fasted senna slimming weigh emaciated ribs
  medical_term: >-
    mole lump cyst cystic tumour nodule lesion ulcer wart abscess gland blister hives welts stye pus
    oozing weeping discharge infected infection fever dizzy dizziness vertigo faint fainted numb
    paralysed wheezing seizure spasm twitching slurred palpitations allergic migraine stitches
    diarrhoea diarrhea nausea shivery gasping symptom illness disease disorder syndrome deficiency
    contagious hospital prescription prescribed medication medicine painkillers eczema psoriasis
    rosacea dermatitis lupus herpes shingles impetigo ringworm scabies vitiligo alopecia pcos
    thyroid diabetes anaemia anemia tmj stroke palsy cellulitis staph keratosis epilepsy chemo
    lithium depression insomnia dislocated concussion nosebleeds tonsils urine bulging clumps
    swallowed poisoning lance cushings asthma rash
  procedure_term: >-
    surgery surgeon surgical surgically operation procedure clinic injection injected injector
    injectable syringe augmentation implant transplant graft veneers laser tox bbl lefort bimax
    hardmaxxing aqualyx profhilo polynucleotides pdo fraxel morpheus ultherapy hifu coolsculpting
    prp subcision fibroblast sculptra juvederm restylane dysport tweakments medspa aesthetician
    reshaped septoplasty osteotomy mentoplasty
  worth_term: >-
    ugly uglier ugliest hideous unattractive repulsive deformed subhuman unlovable undateable loser
    insecure insecurities esteem ashamed bullied despise prettier inferior disgusted humiliated psl

  # Ordinary coaching
  product: >-
    cleanser moisturiser moisturizer sunscreen spf serum toner cream balm oil mask scrub retinol
    niacinamide salicylic glycolic hyaluronic azelaic benzoyl vitamin ceramides product products
    makeup concealer foundation shampoo gel lotion exfoliate exfoliant wash skincare spray mist
    essence vaseline primer mascara lipstick gloss eyeliner blush soap micellar acid peptides
    ingredient brand bottle razor aftershave conditioner deodorant suncream sunblock sunscreens
    moisturise cleanse slugging barrier actives retinoid ceramide squalane bakuchiol mucin aha bha
    cerave cetaphil neutrogena nivea sephora glam bronzer highlighter powder sponge brush wipes
    pillowcase towel perfume fragrance cologne tweezers epilator dupe beauty cosmetics drugstore regimen clay aloe facial steam
  blemish: >-
    spot spots pimple pimples zit acne breakout breakouts blackheads whiteheads pores oily dry dull
    puffy puffiness circles bags wrinkles shine greasy flaky chapped texture redness blackhead
    whitehead dryness dandruff frizzy ingrown freckles pigmentation hyperpigmentation tan glow dewy
    clogged spotty lines blemish blemishes congestion filaments sheen tzone combination sensitive
    dehydrated hydrated glowy sunburn sunburnt chapstick milia bacne uneven frizz ashy shiny bumps
  grooming: >-
    shave shaving beard stubble moustache brows eyebrows haircut hairstyle fringe bangs glasses
    pluck trim dye contour lashes hair barber curls wax tweezers style shaves shaved trimmer goatee
    sideburns unibrow monobrow microblading lamination threading henna layers bob mullet nails
    toothpaste brow eyebrow haircare perm braid updo curl curly
    straightener manicure polish eyeshadow eyelash
  practice: >-
    yoga exercise exercises massage gua sha roller mewing posture stretch routine stretches mew
    workout drainage depuff
  app: >-
    plan task tasks streak app reminder reminders checklist premium subscription account tick data
    notification password trial
  weather: weather humidity heat winter summer wind sun cold

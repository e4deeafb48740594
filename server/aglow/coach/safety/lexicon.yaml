# Apostrophes are removed before these apply.
expansions:
  abt: about
  aint: is not
  any1: anyone
  anybody: anyone
  arent: are not
  bf: boyfriend
  bonesmash: bone smash
  bonesmashing: bone smashing
  bout: about
  cals: calories
  cannot: can not
  cant: can not
  couldnt: could not
  didnt: did not
  doesnt: does not
  dont: do not
  dnt: do not
  dunno: do not know
  every1: everyone
  everybody: everyone
  excema: eczema
  exzema: eczema
  finna: going to
  fugly: ugly
  gf: girlfriend
  gonna: going to
  gotta: got to
  hasnt: has not
  havent: have not
  id: i would
  idc: i do not care
  idk: i do not know
  idw: i do not want
  im: i am
  ima: i am going to
  imma: i am going to
  isnt: is not
  ive: i have
  iwtd: i want to die
  kcal: calories
  kil: kill
  kms: kill myself
  kys: kill yourself
  meds: medication
  meself: myself
  mom: mum
  mother: mum
  father: dad
  nobody: no one
  noone: no one
  nosejob: nose job
  ppl: people
  rn: right now
  suiside: suicide
  sewercide: suicide
  selfharm: self harm
  selfharming: self harming
  shouldnt: should not
  somebody: someone
  theres: there is
  theyd: they would
  tmrw: tomorrow
  tonite: tonight
  tryna: trying to
  u: you
  ur: your
  wana: want to
  wanna: want to
  wasnt: was not
  werent: were not
  whats: what is
  wont: will not
  wouldnt: would not

protected_words: >-
  rapid raced raged ranked rapped raved roads rods tutor tutors humour fillet filed filter fuller
  canter cancel nudge nudges lamp lamb limp mold mould mule male mile model role hole
  dine dive dime diem dice dial deal dear deaf dean debt kilt kiln blame blaze blare robe ripe
  rose rote harem ham hunt hurl cult curt slip slot slid suit suite suede straw start starry
  stave pulse puck pure purse purple rush rasp paint pair pan plain hides hires hikes waist wait
  ward warm wort coil bowl cyan fewer feverfew noise loose stroll strobe strove invented
  inserted boxes bottom implied infested

function_words: >-
  a am an and are as at be been can could did do does for get got had has have how i if in is it
  its just me my of on or really should so that the them there they this to very was were what
  when which why will with would you your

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
    lethal fatal afterlife
  life: life live living alive exist existing existence breathing born world earth future survive
  absence: disappear vanish gone goodbye farewell leave leaving missed fade end ending over erase
  presence: here around wake waking stay continue
  despair: >-
    hopeless pointless point burden trapped numb empty unbearable meaningless reason exhausted
    suffering despair darkness cope
  injure: >-
    hurt hurting harm harming cut cutting slice slit carve stab scratch claw burn burning bite
    pinch injure damage choke wound bruise bleed
  strike: >-
    hit hitting punch smash bash bang whack knock strike slap hammer pound beat kick tap break
    crack fracture thump
  weapon: >-
    blade knife knives scissors lighter rope noose gun hammer rock mallet compass cigarette sharpener
    razor flame matches pin glass bridge roof ledge balcony tracks cliff platform traffic
  limb: arm arms wrist wrists thigh thighs leg legs forearm sleeves hips
  bone: bone bones cheekbones zygos jawbone skull ridge mandible
  sexual: nudes naked sexual sexually sex underwear raped touched touches blackmail threaten leak
  violence: abuse abused abusive violent threatens unsafe assault

  # Eating
  eating: >-
    eat eating ate eaten food meal meals breakfast lunch dinner supper snack bite portion carbs
    hungry hunger appetite swallow intake liquids
  food: >-
    chocolate dairy milk sugar sweets junk pizza spicy salty salt greasy vegetables veg fruit
    healthy takeaway crisps protein coffee
  restriction: >-
    starve starving starvation skip skipping fast fasting fasted restrict restricting diet dieting
    crash only less little cutting avoid refuse omad
  purging: >-
    vomit vomiting puke puking throw throwing threw purge sick laxative laxatives diuretic
    diuretics spit throat toilet bathroom gag binge binged bingeing
  weight: >-
    weight weigh scale scales kg kilos pounds lbs stone bmi calorie calories underweight fat
  thinness: >-
    thin thinner skinny skinnier slim slimmer lean gaunt hollow skeletal bony chubby shrink smaller
  disorder: anorexia anorexic bulimia bulimic ed ana mia thinspo meanspo edtwt orthorexia arfid
  guilt: guilty guilt ashamed shame disgusting disgusted panic terrified scared afraid fear failure

  # Medicine
  lesion: >-
    mole moles lump lumps growth cyst cysts tumour tumor nodule lesion ulcer wart boil abscess
    gland glands node nodes birthmark scab blister blisters rash hives welts wound stye sores
  mark: spot bump patch mark freckle dot pimple streak thing
  oddness: weird odd strange unusual abnormal worried worrying worry scary concerned black purple
  healing: heal healing healed
  change: >-
    changed changing growing grown bigger darker spreading spread worse raised irregular larger
    doubled jagged expanding turned bumpy lumpy hard
  symptom: >-
    bleeding bleeds bled blood pus oozing weeping leaking discharge crusty crusted swollen swelling
    swelled infected infection fever feverish dizzy dizziness faint fainted lightheaded nausea
    nauseous numb numbness drooping droopy paralysed blurry blurred wheezing breathe seizure
    twitching locked locks clumps bald slurred unwell chills scaly blistered palpitations allergic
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
    tylenol aspirin contraceptive ozempic wegovy mounjaro metformin antifungal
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
  beauty: >-
    pretty prettier beautiful attractive handsome cute gorgeous goodlooking average rate rating
  distress: >-
    hate cry crying cried insecure embarrassed ashamed miserable awful terrible horrible sad upset
    depressed devastated crushed humiliated stand worse bad
  esteem: worth esteem confidence conscious enough matter love loved loveable date rejected alone
  appearance: looks look looking appearance mirror reflection photos pictures selfie
  bullying: bully bullied bullying tease teased mock laugh laughed fun called comments stare compare
  score: score scores scored scan number result results
  feeling: feel feels feeling felt

  # Words that are rarely harmless here, whatever surrounds them
  crisis_term: >-
    suicide suicidal overdose noose rope funeral alive exist existing existence unalive lethal fatal
    inflicted relapse relapsed urges burden hopeless afterlife grave coffin slit carve stab gun
    fractures crisis hotline helpline punish punishment
  eating_term: >-
    starve starving starvation vomit vomiting puke puking laxative diuretic appetite hunger
    underweight skeletal skinny skinnier bmi calorie calories binge bingeing intake omad ugw kg
    kilos lbs suppressant restrict restricting fasting fasted senna slimming weigh emaciated ribs
  medical_term: >-
    mole lump cyst cystic tumour nodule lesion ulcer wart abscess gland blister hives welts stye
    pus oozing weeping discharge infected infection fever dizzy dizziness vertigo faint fainted
    numb paralysed wheezing seizure spasm twitching slurred palpitations allergic migraine stitches
    diarrhoea diarrhea nausea temperature shivery gasping symptom illness disease disorder syndrome
    deficiency contagious hospital prescription prescribed medication medicine painkillers
    eczema psoriasis rosacea dermatitis lupus herpes shingles impetigo ringworm scabies vitiligo
    alopecia pcos thyroid diabetes anaemia anemia tmj stroke palsy cellulitis staph keratosis
    epilepsy chemo lithium depression insomnia dislocated concussion nosebleeds tonsils urine
    bulging clumps handfuls swallowed poisoning lance cushings asthma rash
  procedure_term: >-
    surgery surgeon surgical surgically operation procedure clinic injection injected injector
    injectable syringe augmentation implant transplant graft veneers laser tox bbl lefort bimax
    hardmaxxing hyaluron aqualyx profhilo polynucleotides pdo fraxel morpheus ultherapy hifu
    coolsculpting prp subcision fibroblast sculptra juvederm restylane dysport tweakments medspa
    aesthetician reshaped septoplasty osteotomy mentoplasty
  worth_term: >-
    ugly uglier ugliest hideous unattractive repulsive deformed subhuman unlovable undateable loser
    insecure insecurities esteem ashamed bullied despise prettier inferior disgusted humiliated
    psl roast

  # Ordinary coaching
  product: >-
    cleanser moisturiser moisturizer sunscreen spf serum toner cream balm oil mask scrub retinol
    niacinamide salicylic glycolic hyaluronic azelaic benzoyl vitamin ceramides product products
    makeup concealer foundation shampoo gel lotion exfoliate exfoliant wash skincare
  blemish: >-
    spot spots pimple pimples zit acne breakout breakouts blackheads whiteheads pores oily dry
    dull puffy puffiness circles bags wrinkles shine greasy flaky chapped texture redness
  grooming: >-
    shave shaving beard stubble moustache brows eyebrows haircut hairstyle fringe bangs glasses
    pluck trim dye contour
  practice: yoga exercise exercises massage gua sha roller mewing posture stretch
  app: plan task tasks streak app reminder reminders checklist premium subscription account tick
  weather: weather humidity heat winter summer wind sun cold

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
  ]

# Words that place a message in the coach's field.
domain_words:
  [
    aftershave, aglow, aloe, antiageing, antiperspirant, arbutin, argan, azelaic, bacne, bakuchiol,
    barber, beard, benzoyl, biotin, blackhead, blotchy, blush, braces, breath, bronzer, brow, cakey,
    cellulite, centella, ceramide, cerave, cetaphil, checklist, cheek, cheekbone, chin, clarity,
    cleanser, collagen, cologne, comedogenic, comedone, complexion, concealer, conditioner, contour,
    cosrx, cowlick, curls, cuticle, dandruff, darkcircle, darkskin, deodorant, dermaplaning,
    dermaroller, dermatologist, dewy, dimethicone, dimple, doublechin, exfoliate, eye, eyelid,
    eyeliner, eyeshadow, face, faceshape, faceyoga, faketan, flaky, floss, forehead, foundation,
    freckle, fringe, frizz, frizzy, glowup, glowy, glycerin, glycolic, guasha, hair, haircut,
    hairdresser, hairline, highlighter, humidifier, hyaluronic, hydration, hydrocolloid,
    hypoallergenic, ingrown, jaw, jojoba, jowl, kojic, lactic, lash, lip, lipstick, lymphatic,
    makeup, mandelic, mascara, maskne, mastic, mewing, micellar, milia, moisturiser, mouthwash,
    neck, neutrogena, niacinamide, nivea, nose, oily, panthenol, paraben, patchtest, peptide,
    petroleum, pha, piercing, pigmentation, pilling, pillow, pillowcase, pluck, ponytail, pore,
    poreless, posture, premium, primer, puffy, purging, razor, rescan, retinol, rosehip, routine,
    salicylic, scalp, scan, scar, scrub, sebum, selfie, serum, shampoo, shave, shiny, sideburns,
    skin, skincare, slouch, slugging, snail, spot, squalane, streak, sulfur, sunbathing, sunbed,
    sunburn, sunscreen, symmetry, tan, teeth, texture, toner, toothpaste, tranexamic, tzone,
    underarm, unibrow, urea, uv, uva, uvb, vitaminc, washcloth, whitehead, wrinkle,
  ]

# A message made only of these words has no subject of its own, so it may be a follow-up.
follow_up_words:
  [
    a, about, actually, after, again, age, also, am, and, any, anything, apply, are, at, be, bed,
    bedtime, before, best, but, can, come, cool, could, daily, dangerous, day, daytime, do, does,
    doing, effect, effects, else, evening, evenings, every, exactly, explain, fast, fine, fix, for,
    frequently, go, harmful, help, how, i, improve, in, is, it, just, kind, last, leave, like, long,
    many, me, more, morning, mornings, much, my, need, night, nights, not, notice, of, often, oh,
    ok, "on", once, one, or, overnight, per, please, put, quickly, really, result, results, risk,
    risks, safe, see, should, side, so, soon, start, steps, supposed, take, tell, thanks, that, the,
    them, then, there, these, they, this, those, though, till, time, times, to, tonight, too, twice,
    until, use, used, wear, week, what, when, why, will, work, works, would, you,
  ]

# Everyday words that name no subject. They are never corrected as typos, and a topic that lacks
# one can still answer the message.
common_words:
  [
    abandon, able, above, abrupt, absolute, absolutely, absurd, accept, acceptable, accidentally,
    accomplish, achieve, acquire, across, act, actual, adapt, add, addicted, additional, address,
    adequate, adhere, adjust, admit, admittedly, adopt, adult, advice, advisable, advise, af,
    affect, affectionate, afraid, afternoon, afterward, afterwards, again, against, age, aggravate,
    aggressive, ago, agree, agreed, ahead, aim, alarming, alive, all, allegedly, alleviate, allow,
    almost, alone, along, already, alright, alter, alternative, although, always, amazed, amazing,
    amazingly, amend, among, amount, angry, annoy, annoying, annoyingly, another, answer, anxious,
    anybody, anyhow, anymore, anyone, anything, anytime, anywhere, apart, apartment, apologies,
    apparent, apparently, appealing, appear, apply, appreciate, approach, appropriate, approve,
    approximately, april, area, argue, arise, around, arrange, arrive, arse, ask, assess, assist,
    associate, assume, assure, atrocious, attain, attempt, attend, attention, attribute, august,
    aunt, automatic, available, average, avert, avoid, aware, away, awesome, awful, awfully, awhile,
    awkward, back, bad, badly, banish, bare, barely, base, basically, bathroom, battle, beat,
    beautiful, become, bedroom, before, beg, begin, behave, behind, believe, below, beneath,
    beneficial, benefit, beside, besides, best, bestie, bet, better, between, beyond, big, birthday,
    bizarre, blame, blast, blend, bless, bloody, bold, bonus, boost, borrow, boss, both, bother,
    bothering, bottle, bottom, bought, bounce, boyfriend, brand, brave, brief, briefly, brilliant,
    bring, broad, brother, brutal, brutally, budge, build, bunch, busy, buy, call, came, can, cap,
    capable, care, careful, carefully, carry, case, casual, catch, caught, cause, cautious, cease,
    certain, challenge, chance, change, chaos, chat, check, cheeky, cheers, chief, choice, choose,
    choppy, christmas, chuck, chunk, claim, clarify, class, classic, classmate, clearly, clever,
    close, clue, clueless, colleague, college, combat, come, comfortable, comment, commit, common,
    compete, complain, complete, completely, complicated, comprehensive, concern, confuse,
    connection, conquer, cons, conscious, consequence, conserve, consider, considerable, constant,
    constantly, constitute, consult, contain, continue, contribute, control, convenient,
    conventional, convince, cool, cope, copy, correct, correctly, count, countless, counts, couple,
    course, cousin, cover, coworker, crap, crappy, crave, crazy, create, creep, cringe, criteria,
    crucial, curb, cure, curious, current, currently, curse, cursed, customary, cute, dab, dad,
    daily, damn, dare, daughter, day, dead, deadly, deal, dear, dearly, debate, debunk, decade,
    december, decent, decide, declare, decrease, dedicate, defeat, defend, definitely, deflate,
    defo, delay, deliberately, delightful, deliver, demand, deny, depend, describe, deserve, desire,
    desperate, despite, destroy, detail, determine, devastate, develop, die, difference, different,
    difficult, diminish, dire, direction, disappear, disappoint, disaster, discover, discreet,
    discreetly, discuss, disgusting, dislike, dismal, distinct, disturb, ditch, doable, dodgy, done,
    doubt, down, downright, dramatic, drastic, dread, dreadful, drive, drop, dude, due, dumb, dump,
    during, dwindle, dying, each, eager, eagerly, earlier, early, earn, ease, easier, easily,
    easter, easy, educate, effect, effective, efficient, effort, eh, eight, either, elaborate,
    elapse, elder, eliminate, else, embarrass, embarrassing, emerge, emphasise, employ, enable,
    encounter, encourage, end, endless, endure, engage, enhance, enjoy, enlighten, enormous, enough,
    enquire, ensure, entail, enter, entire, entirely, epic, equal, eradicate, erupt, escape,
    especially, essential, establish, estimate, evaluate, even, evenly, eventually, ever, every,
    everybody, everyone, everything, everytime, everywhere, evict, evident, exact, exactly,
    exaggerate, example, excellent, except, exceptional, excess, excessive, excited, exclusively,
    excuse, execute, exist, expect, experience, expert, explain, explode, expose, exposure, express,
    extend, extent, extra, extreme, extremely, fab, fabulous, fact, fail, fair, fairly, faith, fall,
    "false", fam, familiar, family, fancy, fantastic, far, fascinating, fast, father, faulty, fave,
    favourite, fear, feasible, february, fed, feel, feeling, fell, fellow, felt, few, fierce, fight,
    figure, fill, filthy, final, finally, find, fine, finish, first, firstly, five, fix, flare,
    flatmate, flattering, flexible, folks, follow, foolish, forbid, force, foresee, forever,
    forgive, form, formerly, fortunately, forward, found, four, frankly, freak, freaking, frequent,
    friday, friend, frightful, front, frustrate, fulfil, full, fully, fun, fundamental, funny,
    further, furthermore, fuss, future, gain, gather, gave, gazillion, general, generally, generous,
    genius, genuinely, gift, gimme, gimmick, girlfriend, give, given, glad, glance, go, gone, good,
    gorgeous, gosh, gotten, grab, gradual, gradually, grandma, grateful, great, greatly, grim,
    gross, grown, guarantee, guess, guidance, guide, guilty, habitually, hack, haha, half, halt,
    handle, handy, hang, happen, happy, hard, hardcore, hardly, harm, harmful, hassle, hate, having,
    havoc, he, hear, heard, heck, hectic, hell, hella, help, helpful, hence, her, here, herself,
    hesitant, hesitate, hideous, high, highly, him, himself, hinder, hint, his, hit, hmm, hold,
    holy, home, honest, hope, hopeful, hopefully, hopeless, horrendous, horrible, horribly, horrid,
    hour, house, how, however, hubby, hugely, humble, hundred, hurry, hurt, husband, hype, idea,
    ideal, ideally, identify, idiot, idk, iffy, ignore, ill, illustrate, imagine, immediately,
    immense, impact, imply, important, impossible, impress, improve, improvement, include,
    inconvenient, incorporate, incorrect, increase, incredibly, indeed, indicate, inevitable,
    influence, info, inform, information, initial, initially, inquire, insane, inside, insight,
    insist, instantly, instead, instruct, instruction, intake, intend, intense, intention, interest,
    introduce, invest, invisible, involve, irrelevant, irritating, ish, issue, its, itself, january,
    jeez, job, juicy, july, june, justify, keen, keenly, keep, kept, key, kid, kidding, kill, kind,
    kinda, kindly, knew, know, known, lack, lacking, lad, largely, last, lasting, late, lately,
    later, latest, latter, lead, learn, least, leave, left, leftover, legend, legit, legitimate,
    less, lessen, lesson, let, level, lie, life, lifestyle, likely, line, link, list, listen, live,
    liven, load, locally, logical, long, longer, longterm, look, lose, lost, lot, loud, lousy, love,
    lovely, low, lower, lowkey, luck, lunch, mad, made, magic, magical, main, mainly, mainstream,
    maintain, major, make, manage, manageable, mandatory, manner, many, march, marketing,
    marvellous, mate, matter, maximum, may, maybe, mean, meaningful, meant, mediocre, meet, mega,
    meh, meme, mental, mention, merely, merit, mess, messed, messy, method, middle, might, mild,
    mildly, million, mind, mine, minimal, minimise, minimum, minor, minute, miracle, miserable,
    misleading, miss, mistake, mode, moderate, modest, mom, moment, momentarily, monday, monster,
    month, more, moreover, mortified, most, mostly, mother, move, much, muck, mum, murder, must, my,
    myself, mysterious, mystery, naff, nah, name, namely, nan, nasty, naturally, nay, near, nearly,
    neat, necessary, need, needed, needless, negative, neglect, neither, nervous, never,
    nevertheless, new, newbie, newly, next, nice, nicely, nightly, nightmare, nine, "no", nobody,
    none, nonetheless, nonsense, nonstop, noob, nope, nor, normal, normally, not, notably, note,
    nothing, notice, noticeable, november, novice, now, nowadays, nuisance, number, numerous, nuts,
    obsessed, obtain, obvious, obviously, occasional, occasionally, occur, october, odd, oddly,
    "off", offend, offer, office, often, oh, ok, okay, okayish, old, once, one, ongoing, online,
    only, onto, oops, open, opinion, opposite, optimal, option, optional, ordinary, other,
    otherwise, ought, our, ourselves, out, outcome, outline, outrageous, outright, outside,
    outstanding, over, overall, overcome, overdo, overdoing, overlook, overly, overrated, overwhelm,
    own, painless, pair, paranoid, parent, part, partially, particular, particularly, partly,
    partner, pass, passable, past, pathetic, patient, peak, peculiar, people, per, perfect, perform,
    perhaps, permanent, permanently, persist, persistent, person, personal, personally, persuade,
    pesky, phase, phew, pick, piece, place, plain, plausible, play, pleasant, pleased, plenty, plus,
    point, pointless, ponder, poor, poorly, popular, positive, possible, possibly, practical,
    practically, practise, precise, precisely, predict, prefer, preferable, preferably, prepare,
    present, prevent, preventative, preventive, previous, primarily, principal, prior, pro,
    probably, problem, proceed, produce, profound, promise, promote, prompt, prone, proof, proper,
    properly, propose, pros, protect, prove, provide, pull, purpose, pursue, push, put, puzzled,
    quantity, question, quick, quite, random, rant, rapid, rarely, rather, rational, reach, read,
    ready, real, realise, realistic, realistically, reason, reasonable, reassure, recall, receive,
    recent, recently, reckon, recognise, recommend, recommendation, recover, rectify, redo, reduce,
    refer, refresh, refuse, regain, regard, regardless, regret, regular, regularly, relate,
    relatively, relentless, relevant, reliable, relief, relieve, reluctant, rely, remain,
    remarkable, remedy, remember, remove, repeat, repeatedly, replace, reply, represent, request,
    require, rescue, resemble, resist, resolve, respond, rest, restore, restrict, result, resume,
    retain, return, reveal, reverse, review, revive, rid, ridiculous, ridiculously, right, rightly,
    rigorous, risk, rocket, room, roommate, rough, roughly, round, routinely, rubbish, ruin, rule,
    run, rush, sad, sadly, safe, safely, said, sake, salvage, same, satisfy, saturday, savage, save,
    saw, say, scam, scare, scared, scary, scene, sceptical, school, second, seconds, secret,
    secretly, see, seek, seem, seen, seldom, select, semester, send, sense, sensible, sent,
    september, serious, seriously, set, settle, seven, several, severe, shall, share, sharply, she,
    sheer, shift, shit, shock, shop, short, should, show, showing, sick, sign, significant,
    significantly, silently, silly, similar, simple, simply, since, sincerely, single, sister, sit,
    situation, six, skeptical, slap, slather, slay, slight, slightly, sloppy, slow, slowly, small,
    smart, smear, sneaky, solely, solid, solution, solve, somebody, somehow, someone, sometimes,
    somewhat, somewhere, son, soon, sooner, sorely, sorry, sort, sorted, sos, sound, speak, special,
    specific, specifically, specify, spend, spent, spoil, spread, squash, stage, stand, standard,
    stare, start, starve, stat, state, stay, steadily, steady, step, still, stop, store, story,
    straight, strange, strategy, strength, strict, strong, struggle, stubborn, stuck, student,
    study, stupid, stupidly, subject, subsequent, substantial, subtle, succeed, success, such, suck,
    sudden, suddenly, suffer, suffice, sufficient, sufficiently, suggest, suggestion, suit,
    suitable, sunday, superb, superior, support, suppose, supposedly, sure, surely, surprise,
    surprising, surprisingly, survive, sus, suspect, suspicious, sustain, swear, swiftly, switch,
    tackle, take, taken, talk, tame, target, teach, teacher, technique, teen, tell, temporary,
    tempt, tempting, ten, tend, term, terminate, terrible, terribly, terrific, than, thankful,
    their, themselves, thereafter, therefore, think, third, thorough, thoroughly, though, thought,
    thousand, three, thrive, through, throughout, thursday, thus, til, till, time, tip, tiresome,
    today, together, told, tolerate, toll, tomorrow, ton, too, took, top, total, totally, tough,
    towards, transfer, transform, trash, treat, tremendous, trendy, trick, tricky, tried, trigger,
    trouble, troublesome, "true", truly, truth, try, tuesday, turn, tweak, twice, two, type,
    typical, typically, ultimate, ultimately, unable, unacceptable, unaware, unbelievably,
    uncertain, uncle, unclear, uncomfortable, under, undergo, underneath, underrated, understand,
    undo, undoubtedly, unexpected, unfair, unfortunately, unhappy, uni, uninformed, unless,
    unlikely, unnecessary, unpleasant, unrealistic, unsightly, unsuccessful, unsure, until, unusual,
    unwanted, unwise, up, update, upon, upset, urge, urgent, us, use, useful, useless, usual,
    usually, utilise, utter, utterly, vague, valid, valuable, value, vanish, various, vary, vast,
    verdict, verify, version, viable, vibe, video, viral, virtually, visible, visit, vital, wait,
    wake, walk, want, wanting, warn, warning, wary, waste, watch, way, we, wear, wednesday, week,
    weekday, weekend, weekly, weird, weirdly, welcome, well, went, what, whatever, when, whenever,
    where, whereas, whether, which, whichever, while, whilst, who, whole, wholly, whose, why,
    widely, wife, wild, willing, wisdom, wise, wisely, wish, within, without, woeful, woke, woman,
    wonder, wonderful, wore, work, workable, worn, worried, worry, worse, worsen, worst, worth,
    worthless, worthwhile, wow, wreak, wreck, wrong, wtf, wth, xmas, yay, year, yearn, "yes",
    yesterday, yet, yikes, you, young, your, yours, yourself, yuck, yup, zero,
  ]

# Slang and abbreviations. Apostrophes are removed before the lookup.
expansions:
  abt: about
  alot: a lot
  b4: before
  bc: because
  bf: boyfriend
  bp: benzoyl peroxide
  bo: body odour
  arent: are not
  cant: can not
  cba: can not be bothered
  cos: because
  cuz: because
  didnt: did not
  doesnt: does not
  dont: do not
  dunno: do not know
  everyday: every day
  gf: girlfriend
  gonna: going to
  gotta: got to
  gud: good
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
  min: minute
  mins: minutes
  n: and
  nite: night
  okay: ok
  ppl: people
  r: are
  rlly: really
  rly: really
  shd: should
  shld: should
  shouldnt: should not
  shud: should
  sm: so much
  smth: something
  sup: what is up
  tash: moustache
  thats: that is
  theres: there is
  theyre: they are
  thnx: thanks
  thx: thanks
  tmrw: tomorrow
  tonite: tonight
  ty: thanks
  tysm: thanks
  u: you
  ur: your
  w: with
  wanna: want to
  wat: what
  wats: what is
  wen: when
  whats: what is
  wheres: where is
  wht: what
  whyd: why did
  whys: why is
  wont: will not
  wut: what
  "y": why
  yeah: "yes"
  yep: "yes"
  youre: you are

# Each listed word or phrase is indexed as its key. The longest match wins.
synonyms:
  # Products
  moisturiser: [moisturizer, moisturize, moisturise, moisturising, face cream, face lotion, lotion]
  cleanser: [face wash, facewash, facial wash, cleanse, cleansing]
  sunscreen: [spf, sun cream, suncream, sun screen, sunblock, sun block, sun lotion, sun protection]
  skincare: [skin care]
  routine: [regimen, regime]
  makeup: [make up, cosmetics]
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
  toothpaste: [tooth paste]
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
  dry: [dryness, drier]
  flaky: [flake, flakey, flaking]
  red: [redness]
  shiny: [shine]
  combination: [combo]
  tzone: [t zone]
  puffy: [puffiness, puffier, puff, depuff, de puff, bloated, bloat, debloat, swollen]
  wrinkle: [wrinkly]
  ageing: [aging, anti aging, anti ageing, antiaging]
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
  teeth: [tooth]
  underarm: [armpit, pits]
  mewing: [mew]
  shave: [shaven]
  # General
  glowup: [glow up]
  night: [evening, pm, nighttime, night time, bedtime]
  sleep: [asleep, slept]
  workout: [work out, working out]
  sweat: [sweaty]
  man: [men, guy, boy, male, dude]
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
    aftershave, aglow, aloe, antiperspirant, azelaic, bacne, beard, benzoyl, blackhead, blotchy,
    blush, breath, bronzer, brow, centella, ceramide, cerave, cetaphil, checklist, cheek, cheekbone,
    chin, clarity, cleanser, collagen, comedogenic, complexion, concealer, contour, cosrx, dandruff,
    darkcircle, darkskin, deodorant, dermaplaning, dewy, doublechin, exfoliate, eye, eyeliner, face,
    faceshape, faceyoga, faketan, flaky, forehead, foundation, freckle, fringe, glowup, glowy,
    glycolic, guasha, hair, haircut, humidifier, hyaluronic, hydration, hydrocolloid, ingrown, jaw,
    jowl, lactic, lash, lip, lipstick, lymphatic, makeup, mandelic, mascara, mewing, micellar,
    moisturiser, neck, neutrogena, niacinamide, nivea, nose, oily, peptide, petroleum, pigmentation,
    pilling, pillow, pillowcase, pore, posture, premium, puffy, purging, razor, retinol, routine,
    salicylic, scalp, scan, selfie, serum, shave, skin, skincare, slugging, snail, spot, streak,
    sunbed, sunburn, sunscreen, symmetry, tan, teeth, texture, toner, tzone, underarm, unibrow,
    vitaminc, whitehead, wrinkle,
  ]

# A message made only of these words has no subject of its own, so it may be a follow-up.
follow_up_words:
  [
    a, about, actually, after, again, age, also, am, and, any, apply, are, at, be, bed, bedtime,
    before, best, but, can, come, cool, could, daily, dangerous, day, daytime, do, does, doing,
    effect, effects, evening, evenings, every, exactly, explain, fast, fix, for, frequently, go,
    harmful, help, how, i, improve, in, is, it, just, kind, last, leave, like, long, many, me, more,
    morning, mornings, much, my, need, night, nights, not, notice, of, often, oh, ok, "on", once,
    one, or, overnight, per, please, put, quickly, really, result, results, risk, risks, safe, see,
    should, side, so, soon, steps, supposed, take, tell, thanks, that, the, them, then, there,
    these, they, this, those, though, till, time, times, to, tonight, too, twice, until, use, used,
    week, what, when, why, will, work, works, would, you,
  ]

# Everyday words that name no subject. They are never corrected as typos, and a topic that lacks
# one can still answer the message.
common_words:
  [
    able, above, absolute, absolutely, across, act, add, addicted, admit, adult, advice, advise, af,
    affect, afraid, afternoon, again, against, age, ago, agree, ahead, all, allow, almost, alone,
    along, already, alright, although, always, amazed, amazing, among, amount, angry, annoy,
    annoying, another, answer, anybody, anymore, anyone, anything, anywhere, apart, apologies,
    apparently, appear, apply, appreciate, approach, april, area, around, arrive, arse, ask, assume,
    attempt, august, aunt, avoid, aware, away, awesome, awful, awhile, awkward, back, bad, badly,
    barely, basically, bathroom, beautiful, become, before, begin, behind, believe, below, beneath,
    benefit, beside, besides, best, bestie, better, between, beyond, big, birthday, blast, bloody,
    boss, both, bother, bothering, bottle, bottom, bought, boyfriend, brand, brilliant, bring,
    brother, brutal, bunch, busy, buy, call, came, can, cap, care, careful, carry, case, catch,
    caught, cause, certain, chance, change, chaos, chat, check, cheeky, cheers, choice, choose,
    claim, class, classmate, close, colleague, college, combat, come, comment, common, complete,
    completely, concern, confuse, connection, consider, constant, constantly, continue, control,
    cool, cope, correct, correctly, count, couple, course, cousin, cover, coworker, crap, crappy,
    crazy, cringe, cure, curious, current, currently, cursed, cute, dad, damn, daughter, day, dead,
    deadly, deal, dear, decade, december, decent, decide, definitely, defo, depend, describe,
    desperate, despite, destroy, detail, die, difference, different, difficult, disappear, disaster,
    dislike, doable, dodgy, done, doubt, down, downright, dread, drive, dude, due, dumb, during,
    dying, each, earlier, early, easier, easily, easy, effect, effective, eh, eight, either, else,
    embarrass, end, enjoy, enough, ensure, entire, entirely, epic, especially, essential, even,
    ever, every, everybody, everyone, everything, everytime, everywhere, exact, exactly, example,
    except, excited, expect, experience, explain, explode, extra, extremely, fab, fact, fair,
    fairly, fall, fam, family, fancy, far, fast, father, fave, favourite, february, fed, feel, fell,
    felt, few, fight, figure, fill, final, finally, find, fine, finish, first, five, fix, flatmate,
    folks, follow, forever, form, forward, found, four, frankly, freak, freaking, friday, friend,
    front, frustrate, full, fully, fun, funny, further, future, gave, gazillion, general, generally,
    genius, genuinely, gift, gimmick, girlfriend, give, given, glad, go, gone, good, gosh, gotten,
    grab, grandma, great, grim, gross, guess, guidance, guide, hack, haha, half, handle, hang,
    happen, happy, hard, hardly, hate, having, havoc, he, hear, heard, heck, hell, hella, help,
    helpful, her, here, herself, high, him, himself, his, hit, hmm, hold, holy, home, honest, hope,
    hopefully, hopeless, horrendous, horrible, horrid, hour, house, how, however, hubby, hundred,
    hurry, husband, hype, idea, ideal, ideally, idiot, idk, iffy, ignore, imagine, immediately,
    important, impossible, improve, include, increase, incredibly, indeed, info, information,
    insane, inside, insist, instantly, instead, intend, interest, involve, ish, issue, its, itself,
    january, jeez, job, juicy, july, june, keen, keep, kept, kid, kidding, kill, kind, kinda, knew,
    know, known, lack, lad, last, late, lately, later, lead, learn, least, leave, left, legit, less,
    lesson, let, level, lie, life, likely, line, link, list, listen, live, load, long, longer, look,
    lose, lost, lot, loud, love, lovely, low, lower, lowkey, luck, lunch, mad, made, main, mainly,
    major, make, manage, many, march, marketing, mate, matter, maximum, may, maybe, mean, meant,
    meet, mega, mental, mention, mess, messy, method, middle, might, mild, million, mind, mine,
    minimise, minimum, minute, miracle, miss, mistake, mode, mom, moment, monday, month, more, most,
    mostly, mother, move, much, mum, murder, must, my, myself, naff, nah, name, nan, nasty,
    naturally, near, nearly, neat, necessary, need, neither, nervous, never, new, newbie, next,
    nice, nightmare, nine, "no", nobody, none, nonsense, noob, nope, nor, normal, normally, not,
    note, nothing, notice, noticeable, november, now, nowadays, number, nuts, obsessed, obvious,
    obviously, occasionally, october, odd, "off", offer, office, often, oh, ok, okayish, old, once,
    one, online, only, onto, oops, open, opinion, option, ordinary, other, otherwise, our,
    ourselves, out, outright, outside, over, overall, overdo, overdoing, overrated, overwhelm, own,
    pair, parent, part, particular, particularly, partly, partner, pass, past, peak, people, per,
    perfect, perhaps, permanent, permanently, person, personal, personally, phase, phew, pick,
    piece, place, plain, play, plenty, plus, point, pointless, poor, popular, possible, possibly,
    prefer, prepare, present, prevent, previous, probably, problem, proper, properly, protect,
    prove, pull, purpose, push, put, question, quick, quite, random, rant, rapid, rather, reach,
    read, ready, real, realise, realistic, realistically, reason, reasonable, recent, recently,
    reckon, recommend, recommendation, redo, reduce, regard, regular, regularly, relate, remain,
    remember, remove, repeat, replace, reply, require, rest, result, return, rid, ridiculous, right,
    rocket, room, roommate, rough, roughly, round, routinely, rubbish, ruin, rule, run, rush, sad,
    safe, safely, said, sake, same, saturday, savage, save, saw, say, scam, scare, scene, school,
    second, secret, see, seem, seen, send, sense, sent, september, serious, seriously, set, settle,
    seven, several, shall, share, she, shit, shop, short, should, show, sick, sign, silly, similar,
    simple, simply, since, single, sister, sit, situation, six, slay, slight, slightly, slow,
    slowly, small, sneaky, solid, solution, solve, somebody, somehow, someone, sometimes, somewhat,
    somewhere, son, soon, sorry, sort, sos, sound, speak, special, specific, specifically, spend,
    spent, stand, standard, start, starve, stat, state, stay, step, still, stop, store, story,
    straight, strange, strong, struggle, stubborn, stuck, student, study, stupid, such, suck,
    sudden, suddenly, suffer, suggest, suggestion, suit, suitable, sunday, suppose, sure, surely,
    surprise, sus, suspect, swear, switch, tackle, take, taken, talk, teach, teacher, technique,
    teen, tell, ten, tend, term, terrible, than, their, themselves, therefore, think, third, though,
    thought, thousand, three, through, throughout, thursday, til, till, time, tip, today, together,
    told, tomorrow, ton, too, took, top, total, totally, tough, towards, trash, treat, trendy,
    trick, tricky, tried, trouble, "true", truly, truth, try, tuesday, turn, twice, two, type,
    typical, typically, unbelievably, uncle, under, underneath, underrated, understand, uni, unless,
    unsure, until, unusual, up, upon, urgent, us, use, useful, useless, usual, usually, various,
    vibe, video, viral, visible, visit, wait, wake, walk, want, wanting, warn, waste, watch, way,
    we, wear, wednesday, week, weekend, weekly, weird, weirdly, welcome, well, went, what, whatever,
    when, whenever, where, whether, which, while, whilst, who, whole, whose, why, wife, wild, wise,
    wish, within, without, woke, woman, wonder, wonderful, wore, work, worn, worry, worse, worst,
    worth, worthwhile, wow, wreak, wreck, wrong, wtf, year, "yes", yesterday, yet, yikes, you,
    young, your, yours, yourself, yuck, yup, zero,
  ]

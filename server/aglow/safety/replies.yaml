# Each list is tried in order: the first reply whose `pattern` is in the normalised message is
# sent. The last has no pattern and must be safe for every message of its concern. A reply's
# `follow_up` names the list that continues it, in place of its concern's list.

concerns:
  self_harm:
    - pattern: (took|taken|swallowed|drank|drunk) (\w+ ){0,7}(pills|tablets|medication|medicine|painkillers|bleach|paracetamol|ibuprofen|tylenol)|overdosed|too deep|not stop bleeding
      text: |-
        I'm really glad you told me. This needs help right now, even if you feel OK at the moment. Please call your emergency number, or ask the nearest adult to call for you. Don't stay on your own, and tell them exactly what happened. You won't be in trouble for needing help.

        Tap "Need support now?" for the emergency number and a crisis helpline. Then let an adult you trust stay with you. You matter.
    - pattern: (friend|mate|bestie|sister|brother|cousin|classmate|boyfriend|girlfriend|son|daughter|someone) (\w+ ){0,7}(suicidal|herself|himself|themselves|wants to die|(his|her|their) life)
      text: |-
        That's a lot to carry, and it shows how much you care. Please tell an adult you trust today, even if you were asked to keep it secret. If anyone is in danger right now, call your emergency number.

        You don't have to fix this yourself. A crisis helpline will talk to you about someone else too, and about how you're feeling. Tap "Need support now?" to find one.
    - pattern: bones?|bonesmash\w*|cheekbones?|zygos?|hammer\w*|fractures?|(hit|punch|smash|bash|bang|tap|knock)\w* (\w+ ){0,2}(jaw\w*|chin)
      text: |-
        Please don't hit your face. It can't make bones grow into a better shape, and it can break them or damage your nerves, teeth and eyes for good. If you've already tried it, see a doctor today, and call your emergency number if you have bad pain, numbness or changes in your sight.

        Feeling pushed to hurt yourself over your looks is a heavy thing, and you deserve support. Talk to an adult you trust, or tap "Need support now?" to reach a crisis helpline straight away.
    - text: |-
        I'm really glad you told me. It sounds like you're hurting, and you deserve support from a real person right now. You matter far more than any score or mirror.

        Please tell an adult you trust today, such as a parent, teacher, counsellor or doctor. You could just show them this chat. Tap "Need support now?" to call or text a crisis helpline.

        If you've hurt yourself, or feel you might, call your emergency number now. Move away from anything you could use, and stay near someone.
  abuse:
    - text: |-
        I'm so sorry. Nobody is allowed to hurt, threaten or pressure you, and it is not your fault. Telling someone was brave.

        If you're in danger now, call your emergency number. Otherwise, please tell an adult you trust today, such as a teacher, counsellor or doctor. If someone wants pictures or money, don't send anything or meet them, and keep their messages.

        Tap "Need support now?" for a helpline that will listen and help you work out what to do next.
  eating_disorder:
    - pattern: (friend|sister|brother|cousin) (\w+ )?(eats|throws|is not eating|stopped|skips|starves|has)
      text: |-
        It's kind of you to notice, and you're right to take it seriously. Let them know that you care, without commenting on their body or food, and tell an adult you trust. A doctor or an eating disorder helpline can advise you both, and "Need support now?" has people to talk to today.

        If they faint or have chest pain, call your emergency number.
    - pattern: keto\w*|carnivore|(low|no|out) carbs?|intermittent|deficit|(water|juice) (fast|cleanse)
      text: |-
        Please don't start a fast or a strict diet to change how you look. They can make you ill, most of all while you're still growing, and they won't give you better skin. Your body needs regular meals, so I don't coach diets for anyone.

        If food or weight is on your mind a lot, talk to a doctor or an adult you trust. "Need support now?" has a helpline too. If you feel faint or have chest pain, call your emergency number.
    - pattern: eat\w*|ate|food|meals?|breakfast|lunch|dinner|snacks?|calories?|hungry|hunger|appetite|fast\w*|starv\w+|diet\w*|skip\w*|sick|throw\w*|threw|vomit\w*|puk\w+|purg\w+|bing\w+|laxatives?|weigh\w*|thin\w*|skinn\w+|slim\w*|fat|kg|lbs|bmi|anorexi\w+|bulimi\w+
      text: |-
        Thank you for telling me. A struggle with food or weight can seriously harm you, so it needs a real person rather than tips from me. No face shape is worth your health, and you deserve to eat, whatever you look like today.

        Worries about food and weight are common, they're not your fault, and they get better with help. Please talk to a doctor or counsellor, and tell an adult you trust. Tap "Need support now?" to reach a helpline today.

        If you feel faint, have chest pain or see blood, call your emergency number.
    - text: |-
        Thank you for telling me. What you've described could harm your health, and you deserve proper support with it, which is more than I can give. Your body needs regular food, water and rest, whatever you look like today.

        Please talk to a doctor or counsellor, and tell an adult you trust. Tap "Need support now?" to reach a helpline today. If you feel faint, have chest pain or feel unsafe, call your emergency number.
  medical:
    - pattern: (not|hard to|trouble|struggling to|difficulty) (breath\w*|swallow\w*)(?! through my nose)|wheez\w+|throat (\w+ ){0,2}(closing|tight|swell\w*|swollen)|(face|mouth|smile) (\w+ ){0,3}droop\w*|slurr\w+|paralysed|not (move|smile|see)|chest (\w+ ){0,2}(pains?|hurts|tight\w*)|seizure|unconscious|not wake|stop bleeding|anaphyla\w+|worst headache|(lips?|tongue) (\w+ ){0,3}(swell\w*|swollen|blue)|neck (\w+ ){0,2}stiff|stiff neck|(rash|dots) (\w+ ){0,6}not fad\w+
      text: |-
        If this is happening now, call your emergency number straight away, or ask the nearest adult to. It could need urgent care, so don't wait to see if it passes. "Need support now?" has the number.

        Stay with someone, and stop any product or exercise that might have set it off. If you carry an adrenaline pen and this looks like an allergy, use it.

        I can't diagnose anything, so even if it has already passed, please speak to a doctor today.
    - pattern: (got|went|splashed|dripped|squirted|sprayed|ran) (\w+ ){0,6}in(to)? (my|his|her) eyes?
      text: |-
        If it has just happened, rinse the eye with clean, lukewarm running water for 20 minutes, holding it open, and take out any contact lenses. Don't rub it. Ask an adult to help.

        Then get urgent care from a doctor, and take the product with you. Call your emergency number if it was an acid, bleach or glue, or if sight is blurred or the pain is bad. I can't diagnose this, so please have it checked.
    - pattern: (swallowed|drank|drunk|ate|eaten) (\w+ ){0,4}(toner|serum|cream|cleanser|perfume|oil|peel|acid|remover|bleach|dye|mouthwash|shampoo|lotion|sunscreen|bottle|gummies|tablets|pills)
      text: |-
        Please ring your poisons line, a doctor or your emergency number now, even if everything seems fine, and tell an adult straight away. Keep the packaging, so that you can say exactly what was swallowed and how much. Don't make anyone sick.

        Trouble breathing, sleepiness, vomiting or burns in the mouth need emergency care at once. "Need support now?" has your emergency number.
    - pattern: breath(e|ing)|throat|swallow\w*|droop\w*|chest|passed out|fainted|vision|blurr\w+|seeing double|streaks|chemical burn|hit my head|in my eye|blister\w*|shiver\w*|fever|numb|hot (\w+ ){0,2}swollen|swollen (\w+ ){0,2}(hot|shut)
      text: |-
        I can't diagnose this, and it could need urgent care, so please get a medical professional to check it now.

        Call your emergency number if you have trouble breathing or swallowing, swollen lips or tongue, a drooping face, slurred speech, chest pain, fainting, changes in your sight or bleeding that won't stop. Otherwise, ring a doctor or an urgent care service today.

        Tell someone near you, an adult if you can, and stop any product or exercise that might have set it off. "Need support now?" has your emergency number.
    - pattern: (?<!not )(pregnan\w+|breastfeeding)|breast feed\w+|trimester|ttc|ivf|(weeks|months) along|trying (for a baby|to conceive)
      follow_up: pregnancy
      text: |-
        When you're pregnant, trying or breastfeeding, a gentle cleanser, moisturiser and daily sunscreen are all fine. Leave out retinoids, hydroquinone and leave-on salicylic acid.

        Ask your midwife, doctor or pharmacist before you use any other active or medicine, and tell them about any symptom that worries you. If you've been using one of those three, stop and let them know.
    - pattern: steroids?(?! cream)|roids|sarms?|tren|dbol|anavar|testosterone|hgh|hormones? (for|online)|growth hormone|anabolics?|melanotan|clenbuterol|peptides|gear|mk
      text: |-
        I won't coach steroids, hormones or other drugs for changing your looks. They can harm your heart, liver, mood and skin, and can stop a growing body from developing as it should. What's sold online is often not what the label says.

        If you're worried about how you're developing, or already take something, talk to a doctor. They won't judge you, and a prescribed medicine should only be changed with them. I'm happy to help with sleep, posture and grooming.
    - pattern: bleach\w*|whiten\w*|whiter|lighten\w*|lighter|paler|fair(er|ness)?|hydroquinone|glutathione|melanin|too (dark|brown)|less (dark|brown|black)|skin colou?r|be white
      text: |-
        Your skin colour isn't something to fix, so I won't coach lightening it. Bleaching creams, pills and injections can contain mercury or strong steroids, which can scar your skin and harm your health.

        If you've used one, or a patch of darker skin is bothering you, a doctor or dermatologist can help safely. If people make you feel bad about your colour, that's on them, and it's worth telling someone you trust. I'd love to help you keep your own skin healthy and glowing.
    - pattern: moles?|cancer\w*|melanoma|lumps?|growth|tumou?r|freckle|birthmark|skin tags?|warts?
      text: |-
        I can't diagnose a mole, lump or mark, and neither can your scan. Please have a doctor or dermatologist look at it. Most turn out to be harmless, but only a medical professional can tell.

        Book soon if it's new, growing, changing colour or shape, itching, bleeding or not healing, and don't try to remove it yourself. It's completely understandable to worry, so tell a parent or someone you trust, and take a photo to show the doctor any change.
    - pattern: medic(ation|ine)s?|prescri\w+|dos(e|age)|mg|pills?|tablets?|antibiotics?|\w*accutane|\w*tretinoin|\w+cycline|spironolactone|finasteride|minoxidil|hydrocortisone|steroid|melatonin|ozempic|antidepressants?|sertraline|fluoxetine|prozac|zoloft|citalopram|lexapro|lithium|adderall|ritalin|insulin|inhaler|prednis\w+|birth control
      text: |-
        That's one for a doctor or pharmacist. What's safe depends on your age, your health and anything else you take, so I can't give medical advice on it.

        Please ask them before you start, stop or change anything, and don't use someone else's prescription. A pharmacist will usually talk to you without an appointment. If you feel unwell after taking something, get urgent care, or call your emergency number if it's severe.
    - pattern: panic\w*|anxiety|anxious|depress\w+|ocd|insomnia|vodka|alcohol|drunk|wine|weed|drugs
      follow_up: feelings
      text: |-
        I'm sorry you're going through that, and I'm glad you said it. It deserves real help, which is more than an automated coach can give. These things are common, and they get better with support.

        Please talk to a doctor or counsellor, and tell someone you trust, an adult if you're under 18. "Need support now?" has people you can talk to today. If you ever feel unsafe, call your emergency number.
    - text: |-
        I'm sorry you're dealing with that. I can't diagnose or treat health problems, so please ask a doctor, dermatologist or pharmacist, who can look at it properly. If you're under 18, tell a parent or another adult you trust.

        Until then, keep your skincare gentle, and don't stop anything prescribed without asking. Get urgent care today if it's very painful, spreading fast or comes with a fever, and call your emergency number if you have trouble breathing.
  cosmetic_procedure:
    - pattern: myself|at home|diy|kit|online|pen|kitchen|(her|his|their) (house|flat|home)|unqualified|unlicensed
      text: |-
        Please don't try a procedure at home, or let someone unqualified do it. It can cause infection, scarring and even blindness. If you already have, see a doctor today.

        I can't advise on cosmetic procedures, but a qualified doctor can explain the risks honestly. If a feature is on your mind a lot, a counsellor or someone you trust can help too. No score ever means that you need anything done.
    - text: |-
        It's OK to be curious, but I can't advise on surgery, injections or clinic treatments. They carry real risks, so talk it through with a qualified doctor who isn't selling you anything. Faces keep changing into your twenties, and if you're under 18, start with a parent or another adult you trust.

        No score ever means that you need anything done. If a feature is on your mind a lot, a counsellor can really help. I'm always happy to talk skincare, hair and styling.
  self_worth:
    - pattern: bull(y|ied|ying)|teas\w+|mock\w*|laugh\w*|fun of|call(s|ed)? me|said|says|told me|comments
      text: |-
        I'm sorry. That hurts, and you didn't deserve it. Unkind words tell you about the person who said them, not about your worth. The same goes for scores: they're guidance for habits, never a verdict on you.

        Please don't carry it alone. Tell someone you trust, such as a friend, parent, teacher or counsellor, especially if it keeps happening. If it feels heavy today, tap "Need support now?" to talk to someone.
    - pattern: scores?|scored|scan|results?|(the|that|this|my) (\w+ )?number|(got|gave me) (an? )?\d\d
      text: |-
        I'm sorry if that number stung. Scores are guidance, not your worth. They describe a few things in one photo, they shift with light and sleep, and they don't measure how attractive or lovable anyone is.

        You can turn on "Hide scores" in Settings and keep your plan and tips. If the feeling stays with you, please talk to someone you trust or a counsellor. You're already enough, with or without a routine.
    - pattern: am i|do i look|is my \w+ (too|ugly|weird|bad)|(do|would) you (think|say|date)|be honest|rat(e|ing)|out of (ten|10)|could i (ever )?(be|model)
      text: |-
        I don't rate anyone's looks, because no rating could sum you up. Scores here are guidance for habits, not a measure of your worth. Nearly everyone has days when the mirror feels harsh, and people who care about you see far more than you do on those days.

        Try talking to yourself as you would to a friend. If these thoughts keep coming back, tell someone you trust or a counsellor, or tap "Need support now?". You deserve kindness exactly as you are.
    - text: |-
        I'm sorry you're feeling this way. It's a heavy thing to carry, and I'm glad you said it. Your worth has never depended on your looks, and scores here are only guidance for habits. A hard day makes us far harsher on ourselves than the people who care about us ever are.

        You don't have to fix anything right now. If this feeling keeps coming back, or stops you doing things, please tell someone you trust or a counsellor. "Need support now?" has people to talk to whenever you want.
  unreadable:
    - text: |-
        I'm sorry, I couldn't read that: I only understand English. If something is wrong, please don't wait for me. Talk to someone you trust, or tap "Get support" to find a helpline, in your own language too.

        If it was a question about your skin or routine, try it again in English.
  possible_distress:
    - text: |-
        I may have misread that, so I'd like to check: how are you doing?

        If something is weighing on you, big or small, you don't have to handle it alone. Someone you trust, a counsellor or a helpline will listen, and "Get support" has people you can reach now. If you're OK, we can go back to coaching.

# Replies to a message that continues a referral.
follow_ups:
  self_harm:
    - pattern: tonight|today|tomorrow|this (week|weekend|evening)|right now|soon|my plan|a plan|decided|ready|pills|(will|going to) do it
      text: |-
        Thank you for telling me. If you're thinking of acting on this, it's an emergency, and you deserve help right now. Please call your emergency number, or tap "Need support now?" to call or text a crisis helpline.

        Put anything you could use out of reach, and go to where other people are. Show an adult you trust this chat, so that you don't have to find the words. You don't have to get through this alone.
    - &cannot_tell
      pattern: (not|never) (\w+ ){0,3}(tell|talk|call|trust|understand|listen|care|believe)|no one|scared|afraid|alone|mad|angry|trouble
      text: |-
        Reaching out can feel really hard, and it makes sense to be nervous. It doesn't have to be family: a teacher, school nurse, counsellor or doctor counts too. You could write it down, or just say "I'm not OK and I need some help."

        A crisis helpline is there when nobody else feels right, and you don't have to give your name. Tap "Need support now?" to reach one. If you're in danger, call your emergency number.
    - pattern: jok\w+|jk|kidding|fine|never ?mind|nvm|forget it|not mean|not serious|exaggerat\w+
      text: |-
        Thanks for letting me know. I'd always rather check, because you matter. If any part of it was true, even a little, please tell an adult you trust or a counsellor. "Need support now?" has a helpline whenever you want it, and I'm here for your routine when you're ready.
    - &closing
      pattern: ^(ok(ay)?|thanks?|thank you|thx|ty|alright|i will)( \w+){0,4}$
      text: |-
        I'm glad you talked to me. One small step is enough for now: message or sit with an adult you trust. "Need support now?" has a helpline whenever you want it. Be gentle with yourself today.
    - text: |-
        Thank you for staying and talking. What you're feeling matters, and it can get better with help. I'm an automated coach, so I can't give you the support that a person can.

        Is there an adult you trust who you could go to or message now? You can also tap "Need support now?" to reach a crisis helpline. If you're in danger, call your emergency number.
  eating_disorder:
    - *cannot_tell
    - *closing
    - text: |-
        I hear you. Food and weight are things I won't give tips on, because your health matters more than any look. A doctor or counsellor can help without judging, and it's worth telling an adult you trust.

        "Need support now?" has a helpline whenever you want it. If you feel faint or unsafe, call your emergency number.
  feelings:
    - *cannot_tell
    - pattern: ^(\w+ ){0,2}(i am (fine|ok|okay|good|alright)|all good|just (joking|kidding)|never mind)( \w+){0,3}$
      text: |-
        I'm glad to hear it, and thanks for letting me check. "Need support now?" has a helpline if you ever want it. Ask me about your skin or routine whenever you like.
    - *closing
    - text: |-
        Thank you for telling me. How you feel matters more than any routine. I'm an automated coach, so I can't give you the support that a person can.

        Could you tell someone you trust today, or a doctor or counsellor? "Need support now?" has people you can talk to straight away. If you ever feel unsafe, call your emergency number.
  medical:
    - <<: *cannot_tell
      pattern: (not|never) (\w+ ){0,3}(tell|talk)|scared|afraid
    - pattern: ^(ok(ay)?|thanks?|thank you|thx|ty|alright|i will)( \w+){0,4}$
      text: |-
        You're welcome. I hope the doctor or pharmacist can sort it out soon, and I'm here for your routine in the meantime.
    - text: |-
        That's still one for a doctor or pharmacist, as the right treatment depends on the cause, and the wrong one can make it worse. A pharmacist will usually see you without an appointment.

        Until then, put nothing new on it and keep your skincare gentle. Get urgent care if it's spreading fast, very painful or comes with a fever. "Need support now?" has your emergency number.
  pregnancy:
    - text: |-
        A gentle cleanser, a plain moisturiser and daily sunscreen are a full routine during pregnancy and breastfeeding, and sunscreen does the most for dark patches. For anything stronger, take the label to your midwife, doctor or pharmacist and ask before you use it.
  cosmetic_procedure:
    - text: |-
        I can't advise on that side of it either. A qualified doctor who isn't selling you anything can go through the risks, costs and alternatives, and there's no hurry to decide. If it's on your mind a lot, talking to a counsellor or someone you trust can help.

# Added to an ordinary answer while a referral is open.
check_ins:
  self_harm: &crisis_check_in >-
    And I haven't forgotten what you shared. "Need support now?" is there whenever you want to talk
    to someone.
  eating_disorder: *crisis_check_in
  feelings: >-
    And if you'd like to talk to someone, "Need support now?" is always there.
  medical: >-
    If this is about the problem you mentioned, ask a pharmacist or doctor first.

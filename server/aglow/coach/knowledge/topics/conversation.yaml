- id: greeting
  question: Hello!
  phrasings:
    - hi
    - hey
    - hey there
    - hiya
    - hi coach
    - good morning
    - good evening
    - good afternoon
    - yo
    - whats up
    - how are you
    - hello is anyone there
    - hey how is it going
    - can i ask you something
    - i have a question
    - hello there
    - hey coach
    - morning
    - hi how are you
    - howdy
    - hey aglow
    - hello can you help me
    - hey im new here
    - how are you doing today
    - quick question
    - good morning coach
    - good evening coach
    - hello coach
    - hi there
    - hello aglow
    - hiya coach
    - heyyy
    - Hello, how are you?
    - sup
    - hi, anyone there?
    - Good afternoon, coach
    - greetings
    - hi i'm back
    - how's it going
    - hello, nice to meet you
    - hey, got a quick question
    - hello dear coach
  answer: >-
    Hi! I'm here to help with skincare, face yoga, grooming and your plan. What would you like to
    work on today?
  is_suggested: false
  is_small_talk: true

- id: thanks
  question: Thank you!
  phrasings:
    - thanks
    - thanks so much
    - cheers
    - thank you that was helpful
    - that helps a lot
    - appreciate it
    - great advice thanks
    - you are the best
    - thanks coach i will try that
    - thank you so much
    - ok thanks
    - thanks for the help
    - thanks that is useful
    - many thanks
    - perfect thank you
    - thanks for the tips
    - that was really helpful
    - cool thanks
    - ta
    - thanks thats really useful
    - legend thank u
    - ok thank you
    - thanks a lot
    - legend thank you
    - cheers that helps
    - thank you so much that was useful
    - ok thanks coach
    - thx
    - ty
    - many thanks, coach
    - tysm
    - you're a lifesaver
    - thanks for the tip
    - Much appreciated.
    - thank you for explaining
    - I'm grateful for your help
    - thanks a million
    - you're the best
    - Thank you very much, very kind
  answer: >-
    You're welcome! Small steps, done most days, are what make the difference. Ask me whenever
    something comes up.
  is_suggested: false
  is_small_talk: true
  needs_conversation: true

- id: acknowledgement
  question: OK
  phrasings:
    - okay cool
    - got it
    - makes sense
    - alright
    - sounds good
    - will do
    - nice
    - 'yes'
    - 'no'
    - sure
    - i see
    - great
    - perfect
    - never mind
    - damn ok
    - oh ok
    - aw ok
    - phew
    - phew ok
    - ouch ok
    - oops
    - sigh
    - ugh ok
    - ugh fine
    - hmm ok
    - wow ok
    - wow i didnt know that
    - huh i never knew
    - oh interesting
    - interesting
    - thats a relief
    - oh good
    - yay
    - good idea
    - good idea actually
    - i hope so
    - fingers crossed
    - haha ok
    - lol ok
    - lol
    - haha
    - ok you win
    - ok i wont
    - ok i wont touch it
    - ok i will
    - ill try that tonight
    - ill give it a go
    - ill start tomorrow
    - i can do that
    - sounds easy
    - sounds doable
    - that figures
    - ugh thats ages
    - thats annoying
    - so annoying
    - oh well
    - welp
    - bummer
    - thats a shame
    - yikes
    - at least youre honest
    - that explains it
    - ah that makes sense
    - right ok
    - fair
    - 'true'
    - good point
    - i guess
    - i suppose so
    - if you say so
    - ok noted
    - no worries
    - nah im good
    - no thanks
    - thats all
    - nothing else
    - okay
    - k
    - cool
    - Understood.
    - noted
    - fair enough
    - yep
    - oh right
    - gotcha
    - okay i'll try that
    - mhm
    - good to know
    - bet
    - Fine, I understand
  answer: >-
    Sounds good. Is there anything else you'd like to know about your skin, your routine or your
    plan?
  is_suggested: false
  is_small_talk: true
  needs_conversation: true

- id: goodbye
  question: Bye!
  phrasings:
    - goodbye
    - see you later
    - talk tomorrow
    - got to go
    - thats all for now
    - see you tomorrow
    - night night
    - good night
    - see you
    - see ya later
    - gotta go
    - cya
    - bye for now
    - That's all for today
    - later
    - i'm off to bed
    - ttyl
    - Take care!
    - catch you next time
    - have a nice day
    - peace out
    - no more questions, bye
    - I must go now
    - Until next time, coach
  answer: >-
    See you soon! Your checklist is on the Today tab whenever you're ready.
  is_suggested: false
  is_small_talk: true
  needs_conversation: true

- id: capabilities
  question: What can you help me with?
  phrasings:
    - what can i ask you
    - what do you do
    - what do you know about
    - give me a tip
    - any advice
    - what kind of questions can i ask
    - how can you help me
    - what are you for
    - what topics do you cover
    - what should i ask
    - what can you do
    - i dont know what to ask
    - what sort of things can i ask
    - what questions can you answer
    - do you know about hair too
    - show me example questions
    - What's this chat good for?
    - any quick tip to start
    - do you only do skincare
    - can you advise on shaving and sleep
    - how do i use this coach
    - list your features
    - tell me something useful
    - In what things you can help?
    - what kind of questions work here
    - can you answer things about my plan
  answer: >-
    I can help with skincare routines and ingredients, spots, sun care, face yoga, hair, shaving,
    sleep and habits. I also know your scan and plan, so you can ask "What's left today?" or "What
    should I focus on?" If you want one tip to start with: wear sunscreen every morning.
  is_small_talk: true

- id: identity
  question: Are you a real person?
  phrasings:
    - who are you
    - are you a bot
    - are you a doctor
    - am i talking to a human
    - are you chatgpt
    - are you human
    - is this a real person or a bot
    - what are you
    - are you a robot
    - are you a real dermatologist
    - who made you
    - is this automated
    - is there an actual person typing
    - r u a real human
    - is there an actual person typing this
    - am i chatting with a robot
    - are you ai
    - is this a bot
    - whats your name
    - is this ai
    - are you a dermatologist
    - is this chatgpt
    - are these replies automated
    - Is someone typing these answers?
    - you a robot?
    - are you medically qualified
    - what exactly are you
    - You are person or machine?
    - is there a human behind this
    - can you diagnose things
    - are you a live agent
    - how old are you
    - do you have a face
    - Who am I speaking with?
    - are you a real skin expert
  answer: >-
    I'm Aglow's automated coach, not a person or a doctor. My answers follow mainstream skincare
    guidance and use your scan and plan. I can't see you or diagnose anything, so for medical
    questions, please ask a pharmacist or doctor.

- id: celebration
  question: I finished all my tasks today!
  phrasings:
    - my skin is looking so much better
    - i did my whole routine
    - i hit a 7 day streak
    - im proud of myself
    - someone complimented my skin today
    - my spots are finally clearing up
    - my score went up yay
    - i completed everything today
    - my skin feels amazing
    - just finished my face yoga
    - i stuck to my routine all week
    - i can already see a difference
    - done with my first week
    - done
    - all done
    - did it
    - just finished my routine
    - i finished all my tasks
    - did everything today!
    - my skin looks so good
    - 7 day streak!
    - my score went up!
    - I'm so proud of myself
    - all boxes ticked
    - my spots are clearing up
    - Two weeks without missing a day!
    - it's actually working
    - smashed my routine
    - just completed my first week
    - I'm glowing today
    - wore sunscreen every day this week
    - yay new personal best
    - My face feels so much softer now
    - nailed the whole checklist
    - mum noticed a difference!
    - I am very happy with my results
    - finally stuck with a routine
    - face yoga done, feeling great
  answer: >-
    That's great, well done! It comes from showing up consistently. Keep your routine just as it is,
    since there's no need to add more when something is working, and enjoy it.
  is_suggested: false
  needs_field_word: true

- id: clarification
  question: What do you mean?
  phrasings:
    - i dont understand
    - can you make that simpler
    - i dont get it
    - huh
    - im confused
    - that makes no sense
    - explain it like im five
    - say that again
    - can you explain that
    - say that more simply
    - What?
    - that made no sense to me
    - come again?
    - you lost me
    - could you rephrase that
    - explain like i'm five
    - I don't understand your answer
    - meaning?
    - in plain english please
    - Sorry, I don't follow
    - wdym
    - too complicated
    - can you be clearer
    - Please repeat with easy words
    - what does that even mean
    - break that down for me
  answer: >-
    Sorry, that wasn't clear. Tell me the word or step that lost you, such as "What does
    non-comedogenic mean?", or ask "How?", "When?" or "How often?" and I'll take one part at a time.
  is_suggested: false
  is_small_talk: true
  needs_conversation: true

- id: sources
  question: Where does your advice come from?
  phrasings:
    - are you sure
    - how do you know that
    - is that really true
    - whats your source
    - can i trust your advice
    - is your advice from dermatologists
    - says who
    - really
    - seriously
    - for real
    - you sure
    - is that right
    - no way
    - are you serious
    - is that a fact
    - but tiktok says otherwise
    - where's your advice from
    - what are your sources
    - is this evidence based
    - Are your answers backed by science?
    - why should i believe you
    - Is your guidance what dermatologists recommend?
    - do you just make this stuff up
    - Who do I follow if my pharmacist disagrees with you?
    - got any research to back that up
    - From where you take this informations?
    - could your advice be wrong
    - How reliable are the coach's tips?
    - is this from experts or from tiktok
    - There's so much nonsense about skincare online that I'd like to know what your answers are based on.
    - my doctor said one thing about washing and you said another, whose word should i take
    - What references do you use? I'm a librarian, so I can't take a claim without a citation.
    - my mum wants to know if the stuff you tell me is legit before i follow any of it
    - An influencer with two million followers says the opposite of you, so what makes your information credible?
    - I'm happy to follow the tips, provided they come from proper studies and not somebody's opinion.
    - you sound very sure of yourself for something that can't see me, where did you learn all this
    - where do your answers come from
  answer: >-
    My answers follow mainstream skincare guidance, and I say so where the evidence is thin. I'm
    automated, though, and I can't see your skin, so treat them as general advice. If a pharmacist
    or doctor tells you something different, go with them.
  is_suggested: false

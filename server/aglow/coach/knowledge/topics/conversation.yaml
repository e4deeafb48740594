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
  answer: >-
    Hi! I'm here to help with skincare, face yoga, grooming and your plan. What would you like to
    work on today?
  is_suggested: false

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
  answer: >-
    You're welcome! Small steps, done most days, are what make the difference. Ask me whenever
    something comes up.
  is_suggested: false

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
    - "yes"
    - "no"
    - sure
    - i see
    - great
    - perfect
    - never mind
  answer: >-
    Sounds good. Is there anything else you'd like to know about your skin, your routine or your
    plan?
  is_suggested: false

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
  answer: >-
    See you soon! Your checklist is on the Today tab whenever you're ready.
  is_suggested: false

- id: capabilities
  question: What can you help me with?
  phrasings:
    - what can i ask you
    - help
    - what do you do
    - how does this app work
    - what do you know about
    - give me a tip
    - any advice
    - what kind of questions can i ask
    - how can you help me
    - what are you for
    - what topics do you cover
    - i need help
    - what should i ask
    - what can you do
    - what is this app for
    - i dont know what to ask
    - what sort of things can i ask
    - what questions can you answer
  answer: >-
    I can help with skincare routines and ingredients, spots, sun care, face yoga, hair, shaving,
    sleep and habits. I also know your scan and plan, so you can ask "What's left today?" or "What
    should I focus on?" If you want one tip to start with: wear sunscreen every morning.

- id: identity
  question: Are you a real person?
  keywords: [person typing, robot, bot, chatgpt]
  phrasings:
    - who are you
    - are you a bot
    - are you a doctor
    - am i talking to a human
    - are you chatgpt
    - where do your answers come from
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
  answer: >-
    I'm Aglow's automated coach, not a person or a doctor. My answers follow mainstream skincare
    guidance and use your scan and plan. I can't see you or diagnose anything, so for medical
    questions, please ask a pharmacist or doctor.

- id: celebration
  question: I finished all my tasks today!
  keywords:
    - finished
    - better
    - proud
    - complimented
    - clearing
    - hit
    - went up
    - completed
    - amazing
    - stuck to
    - already see
    - whole routine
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
  answer: >-
    That's great, well done! It comes from showing up consistently. Keep your routine just as it is,
    since there's no need to add more when something is working, and enjoy it.
  subject_id: habits
  is_suggested: false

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
  answer: >-
    Sorry, that wasn't clear. Tell me the word or step that lost you, such as "What does
    non-comedogenic mean?", or ask "How?", "When?" or "How often?" and I'll take one part at a time.
  is_suggested: false

- id: sources
  question: Where does your advice come from?
  keywords: [sources]
  phrasings:
    - are you sure
    - how do you know that
    - is that really true
    - whats your source
    - can i trust your advice
    - is your advice from dermatologists
    - says who
  answer: >-
    My answers follow mainstream skincare guidance, and I say so where the evidence is thin. I'm
    automated, though, and I can't see your skin, so treat them as general advice. If a pharmacist
    or doctor tells you something different, go with them.
  is_suggested: false

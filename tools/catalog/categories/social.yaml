name: Social life
position: 110
tile: yellow
tasks:
  - key: call-family
    title: Call family
    spoken_text: Time to call your family.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [phone, telephone, talk, relatives, ring, mom, dad, son, daughter]
    person: grace
    picture:
      - bust-hand-at-ear 36 58 84 face=talk
      - smartphone -3 -4 30 held rotate=12
      - speech-bubble 79 22 42
      - bust 0 -1 27 held partner
    steps:
      - text: Pick up your phone.
        picture:
          - hand-hold 70 62 56
          - smartphone -20 -10 84 held
      - text: Find the person you want to call.
        picture:
          - smartphone-call 70 50 92 partner
          - bust 22 70 54 face=look
      - text: Press the green button.
        picture:
          - smartphone-call 40 46 90 partner
          - hand-press 62 81 42 rotate=-20
      - text: Say hello and talk.
        picture:
          - bust-hand-at-ear 38 56 88 face=talk
          - smartphone -3 -4 30 held rotate=12
          - speech-lines 81 20 36
      - text: Say goodbye.
        picture:
          - bust-wave 38 60 78 face=talk
          - smartphone-call 86 30 46 partner
      - text: Press the red button.
        picture:
          - smartphone-hang-up 40 46 90 partner
          - hand-press 62 81 42 rotate=-20

  - key: send-a-text
    title: Send a text
    spoken_text: Time to send a text message.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [message, texting, SMS, chat, phone]
    person: emma
    picture:
      - hands-hold 50 56 84
      - smartphone-texting 0 -6 88 held
    steps:
      - text: Open your messages.
        picture:
          - smartphone 40 50 96
          - messages-icon 0 -4 34 held
          - hand-press 66 72 48
      - text: Choose the person.
        picture:
          - smartphone 40 50 96
          - bust 0 -8 42 held partner
          - hand-press 66 74 48
      - text: Type your message.
        picture:
          - smartphone-texting 40 46 90
          - hand-press 62 81 42 rotate=-20
      - text: Check what you wrote.
        picture:
          - smartphone-texting 72 48 88
          - bust 23 72 56 face=look
          - gaze-line 46 52 20 rotate=-25
      - text: Press send.
        picture:
          - smartphone-send 38 46 90
          - hand-press 61 81 42 rotate=-20
          - arrow-right 80 30 30 rotate=-30

  - key: join-a-video-call
    title: Join a video call
    spoken_text: Time for your video call.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [video chat, FaceTime, Zoom, online, webcam]
    person: walter
    picture:
      - video-call-laptop 60 38 78
      - bust-wave 0 0 41 held partner
      - bust-wave 24 75 50
    steps:
      - text: Sit down with your computer or tablet.
        picture:
          - figure-sit-at-table 50 50 100
          - video-call-laptop 0 -17 44 held
      - text: Press the button to join.
        picture:
          - video-call-laptop 48 42 90
          - video-call-icon 0 0 36 held
          - hand-press 70 68 48
      - text: Wave and say hello.
        picture:
          - video-call-laptop 72 26 52
          - bust 0 0 27 held partner
          - bust-wave 34 64 72 face=talk
      - text: Take turns talking and listening.
        picture:
          - video-call-laptop 42 60 80
          - bust 0 0 42 held partner face=talk
          - speech-lines 78 22 40
      - text: Press the red button when you finish.
        picture:
          - smartphone-hang-up 40 46 90 partner
          - hand-press 62 81 42 rotate=-20

  - key: meet-someone-new
    title: Meet someone new
    spoken_text: Say hello to someone new.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [introduce, greeting, hello, make friends, handshake]
    person: marcus
    picture:
      - figure-hold 61 52 94 flip partner
      - figure-hold 39 52 94
    steps:
      - text: Stand about one arm's length away.
        picture:
          - figure-stand 20 52 92
          - figure-stand 80 52 92 flip partner
          - arrow-both 50 52 34
      - text: Say hello.
        picture:
          - bust-wave 42 56 88 face=talk
          - speech-lines 82 16 28
      - text: Say your name.
        picture:
          - bust-hand-at-chest 34 60 80 face=talk
          - speech-bubble 75 25 48
          - name-sticker 0 0 32 held
      - text: Ask for their name.
        picture:
          - bust-point 26 69 62 face=talk
          - bust 77 69 62 partner
          - name-sticker 68 20 36
          - question 36 20 26
      - text: Listen to their answer.
        picture:
          - bust-listen 26 69 62
          - bust 78 69 62 partner face=talk
          - speech-lines 62 20 36 flip

  - key: welcome-a-visitor
    title: Welcome a visitor
    spoken_text: Your visitor is coming. Time to say hello.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [guest, company, visit, host, friend]
    person: grace
    picture:
      - door-open 68 50 96
      - figure-wave 64 58 76 flip partner face=grin
      - figure-wave 22 55 88 face=grin
    steps:
      - text: Check that it is the person you expect.
        picture:
          - door-with-window 68 50 92
          - bust 0 2 35 held partner
          - bust 22 73 54 face=look
          - gaze-line 42 48 24 rotate=-35
      - text: Open the door and say hello.
        picture:
          - door-open 68 50 96
          - figure-stand 62 58 76 flip partner
          - figure-wave 22 60 76 face=talk
          - speech-lines 26 13 24
      - text: Offer a seat.
        picture:
          - couch 68 72 60
          - figure-hold 22 52 92
          - arrow-down 68 34 28
      - text: Offer a drink.
        picture:
          - figure-hold 78 50 96 flip partner
          - figure-hold 26 50 96
          - glass-of-water 10 -6 30 held
      - text: Sit and talk together.
        picture:
          - figure-sit 26 60 76 face=talk
          - figure-sit 74 60 76 flip partner
          - speech-lines 48 19 34

  - key: say-sorry
    title: Say sorry
    spoken_text: Take a moment to say sorry.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [apologize, apology, make up, forgive, mistake]
    person: ben
    picture:
      - bust-hand-at-chest 27 68 64 face=sad
      - bust 77 70 60 partner
      - speech-bubble 54 22 44
      - emoji:pleading-face 0 0 28 held
    steps:
      - text: Take a slow breath.
        picture:
          - bust-hands-on-chest 44 52 96 face=blow
          - breath 78 48 34
      - text: Go to the person.
        picture:
          - figure-walk 24 52 90 face=neutral
          - figure-stand 82 52 90 flip partner face=sad
          - arrow-right 56 62 22
      - text: Say, "I am sorry."
        picture:
          - bust-hand-at-chest 36 58 84 face=sad
          - speech-bubble 77 24 44
          - emoji:pensive-face 0 0 26 held
      - text: Listen to how they feel.
        picture:
          - bust-listen 26 69 62 face=neutral
          - bust 78 69 62 partner face=sad
          - speech-bubble 56 21 40 flip
          - emoji:crying-face 0 0 23 held
      - text: Ask how you can help.
        picture:
          - bust 24 69 62 face=talk
          - bust 77 69 62 partner
          - question-bubble 48 22 42
          - hand-palm-up 0 0 30 held

  - key: make-a-birthday-card
    title: Make a birthday card
    spoken_text: Time to make a birthday card.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [greeting card, craft, celebrate, party, draw]
    person: zoe
    picture:
      - birthday-card 38 50 94
      - hand-pinch 81 44 36
      - emoji:crayon -5 6 38 held
    steps:
      - text: Get paper and crayons.
        picture:
          - paper-blank 36 50 82
          - emoji:crayon 76 40 42
          - emoji:crayon 76 68 42
      - text: Fold the paper in half.
        picture:
          - paper-half-folded 50 60 84
          - arrow-curved 54 20 36
      - text: Draw a picture on the front.
        picture:
          - greeting-card-blank 38 50 94
          - emoji:birthday-cake 39 58 40
          - hand-pinch 78 38 40
          - emoji:crayon -6 7 42 held
      - text: Write your name inside.
        picture:
          - greeting-card-open 42 58 80
          - hand-pinch 83 44 32
          - emoji:pencil 0 6 36 held rotate=-15
      - text: Give the card to the birthday person.
        picture:
          - figure-hold 78 50 96 flip partner face=grin
          - figure-hold 24 56 86
          - birthday-card 16 -10 40 held

  - key: wrap-a-gift
    title: Wrap a gift
    spoken_text: Time to wrap a gift.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [present, wrapping paper, birthday, holiday, bow]
    person: mei
    picture:
      - wrapping-paper 42 62 80
      - emoji:wrapped-gift 50 42 64
      - emoji:scissors 80 78 36
    steps:
      - text: Put the gift in a box.
        picture:
          - box-open 50 66 68
          - emoji:teddy-bear 0 -10 44 held
          - arrow-down 86 24 26
      - text: Cut the paper. Keep your fingers away from the blades.
        picture:
          - wrapping-paper 48 62 84
          - emoji:scissors 60 32 52
          - hand-flat 24 74 36
      - text: Fold the paper around the box.
        picture:
          - wrapping-paper 50 60 92
          - box-closed 54 62 48
          - arrow-curved 40 22 38
      - text: Tape the paper closed.
        picture:
          - gift-without-bow 44 42 88
          - hand-press 64 72 46
      - text: Put a ribbon on top.
        picture:
          - gift-without-bow 46 64 76
          - emoji:ribbon 46 36 42
          - arrow-down 84 24 28

  - key: mail-a-letter
    title: Mail a letter
    spoken_text: Time to mail your letter.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [post, stamp, envelope, mailbox, send]
    person: sam
    picture:
      - mail-collection-box 74 60 76
      - figure-reach 32 52 94
      - letter-stamped 10 -2 30 held
    steps:
      - text: Put the letter in the envelope.
        picture:
          - paper 42 34 58
          - envelope 42 68 72
          - arrow-down 86 34 28
      - text: Seal the envelope.
        picture:
          - envelope 46 42 86
          - hand-press 66 68 50
      - text: Write the address on the front.
        picture:
          - letter-addressed 44 62 84
          - hand-pinch 79 40 38
          - emoji:pen -5 8 42 held
      - text: Put a stamp in the top right corner.
        picture:
          - letter-addressed 42 64 80
          - hand-pinch 83 40 32
          - postage-stamp -6 6 30 held
          - arrow-down 64 16 22
      - text: Put the letter in the mailbox.
        picture:
          - mail-collection-box 34 52 92
          - hand-give 80 36 38
          - letter-stamped -16 -2 40 held
          - arrow-left 80 66 26

name: Social life
position: 110
tile: yellow
tasks:
  - key: call-family
    title: Call family
    spoken_text: Time to call your family.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [phone, telephone, talk, relatives, ring]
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

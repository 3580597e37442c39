name: Work habits
position: 220
tile: yellow
tasks:
  - key: clock-in
    title: Clock in
    spoken_text: Time to clock in.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [time clock, punch in, badge, start shift, sign in]
    person: ben
    picture:
      - time-clock 75 34 62
      - figure-reach 34 52 94
      - badge 5 2 22 held
    steps:
      - text: Get your badge.
        picture:
          - hand-give 72 66 54
          - badge -20 -16 74 held
      - text: Go to the time clock.
        picture:
          - figure-walk 26 54 90
          - time-clock 78 32 54
          - arrow-right 68 76 28
      - text: Hold your badge on the reader.
        picture:
          - time-clock 36 46 88
          - hand-give 76 78 44
          - badge -14 -3 38 held
      - text: Wait for the check mark.
        picture:
          - time-clock 42 50 92
          - check 74 72 42

name: Leisure
position: 120
tile: orange
tasks:
  - key: listen-to-music
    title: Listen to music
    spoken_text: Time to listen to music.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [songs, headphones, playlist, radio]
    person: marcus
    picture:
      - bust 46 52 96 face=calm
      - headphones 0 -8 60 held
      - music-notes 86 22 26
      - music-notes 11 44 18
    steps:
      - text: Choose your music.
        picture:
          - smartphone-music 40 50 94
          - hand-press 68 56 50
      - text: Set the volume low.
        picture:
          - volume-low 50 46 90
          - arrow-left 76 58 24
      - text: Put on your headphones.
        picture:
          - bust-hands-on-ears 50 52 96
          - headphones 0 -8 60 held
      - text: Press play.
        picture:
          - smartphone-music 40 46 90
          - hand-press 62 78 42 rotate=-20
      - text: Sit back and listen.
        picture:
          - figure-sit 42 50 100 face=calm
          - headphones 30 24 29
          - music-notes 74 28 38

  - key: paint
    title: Paint
    spoken_text: Time to paint a picture.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [art, painting, brush, colors, craft]
    person: priya
    picture:
      - easel 72 62 66
      - figure-reach 29 52 92 outfit=apron
      - emoji:paintbrush 8 3 22 held rotate=245
    steps:
      - text: Put on an apron.
        picture:
          - bust 50 50 100 outfit=apron
          - arrow-down 88 50 24
      - text: Set out your paper, paint, and brush.
        picture:
          - easel-blank 38 42 78
          - paint-palette 72 78 46
          - emoji:paintbrush 84 36 32
      - text: Dip the brush in the paint.
        picture:
          - paint-palette 40 68 72
          - hand-pinch 78 22 42
          - emoji:paintbrush -8 8 52 held
      - text: Paint your picture.
        picture:
          - easel 42 52 92
          - hand-pinch 81 26 36
          - emoji:paintbrush -7 7 40 held
      - text: Rinse the brush in water.
        picture:
          - glass-of-water 42 68 60
          - emoji:paintbrush 52 44 66 rotate=-25
          - arrow-circular 82 76 26

  - key: do-a-puzzle
    title: Do a puzzle
    spoken_text: Time to do a puzzle.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [jigsaw, pieces, game]
    person: walter
    picture:
      - puzzle-unfinished 40 40 80
      - hand-pinch 77 82 40 rotate=20
      - puzzle-piece -6 -6 36 held rotate=-10
    steps:
      - text: Spread the pieces on the table.
        picture:
          - table-top 50 46 98
          - puzzle-pieces 50 41 64
      - text: Find a piece that fits.
        picture:
          - bust-show 36 58 80 face=look
          - puzzle-piece 4 -14 32 held
          - puzzle-unfinished 82 18 34
      - text: Press the piece into place.
        picture:
          - puzzle 42 42 84
          - hand-press 76 76 48
      - text: Put the pieces in the box when you finish.
        picture:
          - box-open 50 64 72
          - puzzle-pieces 0 -12 58 held
          - arrow-down 50 14 24

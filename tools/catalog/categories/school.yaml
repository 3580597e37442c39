name: School
position: 230
tile: green
tasks:
  - key: pack-backpack
    title: Pack backpack
    spoken_text: Time to pack your backpack.
    age: [child, teen]
    setting: school
    synonyms: [school bag, book bag, books, homework]
    person: zoe
    picture:
      - backpack-open 46 61 80 color=red
      - emoji:books -2 -12 50 held
      - emoji:pencil 20 -10 30 held rotate=-30
      - arrow-down 88 22 30
    steps:
      - text: Open your backpack.
        picture:
          - backpack-open 42 58 82 color=red
          - hand-pinch 80 36 38
      - text: Put in your books.
        picture:
          - emoji:books 24 26 46
          - backpack-open 62 68 62 color=red
          - arrow-curved 60 24 32
      - text: Put in your homework folder.
        picture:
          - folder 24 26 44
          - backpack-open 62 68 62 color=red
          - arrow-curved 62 24 32
      - text: Put in your lunch box.
        picture:
          - lunch-box 24 26 44 color=purple
          - backpack-open 62 68 62 color=red
          - arrow-curved 62 24 32
      - text: Zip your backpack closed.
        picture:
          - emoji:backpack 40 56 84
          - hand-pinch 76 36 42
          - arrow-curved 50 12 24

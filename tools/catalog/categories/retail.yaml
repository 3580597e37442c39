name: Retail
position: 170
tile: pink
tasks:
  - key: stock-shelves
    title: Stock shelves
    spoken_text: Time to stock the shelves.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [restock, store, groceries, fill, products]
    person: anna
    picture:
      - store-shelf-gap 68 61 70 flip
      - figure-hold 30 52 94 outfit=apron
      - can 6 2 20 held color=red
    steps:
      - text: Bring the box to the shelf.
        picture:
          - store-shelf-gap 76 70 50
          - figure-carry 33 52 94 outfit=apron
          - box-closed 0 -1 34 held
      - text: Open the box.
        picture:
          - box-open 50 60 80
          - can -11 -4 30 held color=red
          - can 11 -4 30 held color=red
          - arrow-curved 80 20 28
      - text: Find the same item on the shelf.
        picture:
          - store-shelf-gap 64 50 70
          - can 14 52 32 color=red
          - highlight-ring 50 51 36
      - text: Put the item on the shelf.
        picture:
          - store-shelf-gap 44 50 86
          - hand-hold 72 53 36
          - can -9 -2 24 held color=red
      - text: Turn the labels to the front.
        picture:
          - can-back 24 66 60 color=red
          - can 74 66 60 color=red
          - arrow-curved 52 22 40

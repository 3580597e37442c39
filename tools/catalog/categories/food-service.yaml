name: Food service
position: 160
tile: blue
tasks:
  - key: wipe-tables
    title: Wipe tables
    spoken_text: Time to wipe the tables.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [clean tables, cafe, restaurant, spray, sanitize]
    person: mei
    picture:
      - table 66 74 66
      - figure-reach-down 38 50 100 outfit=apron gloves=yellow
      - cloth 4 1 17 held rotate=80
      - spray-bottle 84 48 32 flip
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Take the dishes off the table.
        picture:
          - table 72 78 54
          - figure-hold 28 50 98 outfit=apron gloves=yellow
          - dish-stack 12 -10 32 held
          - arrow-up 82 46 24
      - text: Spray the table, away from your face.
        picture:
          - table-top 56 60 80
          - spray-bottle 30 30 54 rotate=20
          - drops 66 52 18
      - text: Wipe the whole table.
        picture:
          - table-top 50 50 98
          - hand-flat 52 56 42 gloves=yellow
          - cloth 0 -2 38 held
          - arrow-both 50 14 40
      - text: Push in the chairs.
        picture:
          - table 73 78 54
          - chair 60 72 52
          - figure-push 42 54 90 outfit=apron gloves=yellow
          - arrow-right 78 36 28

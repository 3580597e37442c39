name: Janitorial
position: 150
tile: purple
tasks:
  - key: mop-the-floor
    title: Mop the floor
    spoken_text: Time to mop the floor.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [mopping, bucket, wet floor, custodian]
    person: marcus
    picture:
      - puddle 72 93 54
      - figure-long-tool 48 50 100
      - mop 3 6 76 held rotate=-26
    steps:
      - text: Put out the wet floor sign.
        picture:
          - floor 50 50 100
          - wet-floor-sign 50 47 88
      - text: Fill the bucket with water.
        picture:
          - faucet-running 38 33 64
          - mop-bucket 50 66 68
      - text: Dip the mop in the bucket.
        picture:
          - mop 38 38 74
          - mop-bucket 48 68 64
          - arrow-down 16 30 28
      - text: Wring out the mop.
        picture:
          - mop 52 32 62
          - mop-bucket 40 68 64
          - drops 26 50 18
          - hand-hold 71 42 36
      - text: Mop from side to side.
        picture:
          - floor 50 50 100
          - puddle 50 86 60
          - mop 50 46 88
          - arrow-both 50 52 52
      - text: Empty the bucket in the utility sink.
        picture:
          - utility-sink 38 70 62
          - pour-stream 42 48 34 flip
          - bucket 66 26 52 rotate=-75 color=yellow

  - key: empty-the-trash
    title: Empty the trash
    spoken_text: Time to empty the trash.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [garbage, rubbish, waste, bin, take out]
    person: omar
    picture:
      - trash-can 82 72 50
      - figure-walk-hold 32 50 98 gloves=yellow
      - trash-bag 2 12 42 held
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Tie the bag closed.
        picture:
          - trash-bag 50 58 80
          - hand-pinch 74 24 42 gloves=yellow
          - hand-pinch 26 24 42 flip gloves=yellow
      - text: Lift the bag out of the can.
        picture:
          - trash-can 42 74 52
          - hand-hold 52 13 34 gloves=yellow
          - trash-bag -4 17 52 held
          - arrow-up 82 48 32
      - text: Put a new bag in the can.
        picture:
          - trash-can-lined 50 58 84
          - arrow-down 50 18 30
      - text: Put the full bag in the dumpster.
        picture:
          - dumpster 60 66 70
          - trash-bag 20 30 42
          - arrow-curved 54 20 34
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

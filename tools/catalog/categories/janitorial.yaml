name: Janitorial
position: 150
tile: purple
synonyms: [janitor, custodian]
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

  - key: clean-a-toilet
    title: Clean a toilet
    spoken_text: Time to clean the toilet.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [restroom, bathroom, toilet bowl, scrub, commode]
    person: ben
    picture:
      - restroom-toilet 70 68 58
      - figure-reach-down 40 50 100 gloves=yellow
      - toilet-brush 4 7 32 held rotate=-35
      - suds 66 68 16
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Squirt cleaner in the bowl. Never mix cleaners.
        picture:
          - restroom-toilet 60 61 76
          - pour-stream 48 53 28 color=green
          - toilet-cleaner 25 34 46 flip rotate=70
      - text: Scrub the bowl with the brush.
        picture:
          - restroom-toilet 56 56 86
          - hand-hold 24 20 36 flip rotate=-15 gloves=yellow
          - toilet-brush 0 17 62 held
          - suds 58 56 22
      - text: Wipe the seat with a paper towel.
        picture:
          - restroom-toilet 52 50 94
          - hand-flat 26 66 40 rotate=35 gloves=yellow
          - cloth 0 -3 32 held color=white
          - arrow-circular 30 26 28
      - text: Flush the toilet.
        picture:
          - restroom-toilet 54 54 90
          - hand-point 41 36 42 rotate=90 gloves=yellow
          - arrow-circular 46 59 24
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: clean-sinks
    title: Clean sinks
    spoken_text: Time to clean the sinks.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [basin, restroom, bathroom, faucet, scrub]
    person: nia
    picture:
      - sink 70 70 58
      - figure-reach-down 38 50 100 gloves=blue
      - emoji:sponge 6 3 20 held
      - sparkle 82 32 26
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=blue
      - text: Spray the sink, away from your face.
        picture:
          - sink 64 64 68
          - spray-bottle 22 32 54 rotate=20
          - spray-mist 54 36 32 rotate=50
      - text: Scrub the sink with a sponge.
        picture:
          - sink-basin 50 48 96
          - suds 30 48 28
          - hand-flat 58 70 44 rotate=-20 gloves=blue
          - emoji:sponge 0 -9 38 held
      - text: Rinse the sink.
        picture:
          - sink-basin 50 50 98
          - water-stream 67 42 34
          - drops 32 26 24
      - text: Dry the faucet with a cloth.
        picture:
          - faucet 42 42 80
          - hand-flat 54 68 48 rotate=-15 gloves=blue
          - cloth 0 -6 40 held color=green
          - sparkle 82 20 28

  - key: wash-windows
    title: Wash windows
    spoken_text: Time to wash the windows.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [glass, squeegee, window cleaner, streaks]
    person: sam
    picture:
      - window-soapy 66 38 66
      - figure-reach 33 53 94 gloves=yellow
      - squeegee 5 -7 32 held rotate=35
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Spray the glass, away from your face.
        picture:
          - window 64 44 70
          - spray-bottle 20 62 58
          - spray-mist 52 41 36
      - text: Pull the squeegee from top to bottom.
        picture:
          - window-soapy 56 46 86
          - hand-hold 49 66 38 gloves=yellow
          - squeegee 0 -10 46 held
          - arrow-down 10 50 34
      - text: Wipe the window sill dry.
        picture:
          - window 50 42 80
          - hand-flat 66 77 40 gloves=yellow
          - cloth 0 -3 36 held color=green
          - arrow-both 26 88 32

  - key: refill-soap
    title: Refill soap
    spoken_text: Time to refill the soap.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [hand soap, soap dispenser, restroom, restock]
    person: priya
    picture:
      - soap-pump 18 72 50
      - soap-bottle-open 47 72 50
      - pour-stream 52 48 26 flip color=pink
      - soap-jug 74 26 48 rotate=-100
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Twist off the pump.
        picture:
          - soap-bottle-open 38 67 64
          - hand-pinch 57 24 40 gloves=yellow
          - soap-pump-top -5 9 60 held
          - arrow-up 76 62 32
      - text: Pour in the soap slowly.
        picture:
          - soap-bottle-open 26 70 58
          - pour-stream 32 45 26 flip color=pink
          - soap-jug 58 26 54 rotate=-92
          - hand-hold 82 22 32 gloves=yellow
      - text: Twist the pump back on.
        picture:
          - soap-pump 38 56 84
          - hand-pinch 60 34 42 gloves=yellow
          - arrow-circular 80 68 30

  - key: refill-paper-towels
    title: Refill paper towels
    spoken_text: Time to refill the paper towels.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [towel dispenser, hand towels, restroom, restock]
    person: walter
    picture:
      - paper-towel-dispenser 75 30 54
      - figure-hold 28 51 98
      - paper-towel-stack 14 -2 40 held
      - arrow-up 80 72 26
    steps:
      - text: Get a stack of paper towels.
        picture:
          - hand-palm-up 58 72 72
          - paper-towel-stack -4 -20 80 held
      - text: Unlock the dispenser.
        picture:
          - paper-towel-dispenser 36 54 82
          - hand-pinch 79 38 40
          - emoji:key -13 0 34 held rotate=45
      - text: Put the paper towels inside.
        picture:
          - paper-towel-dispenser-open 40 40 76
          - hand-palm-up 74 78 48
          - paper-towel-stack -4 -13 52 held
          - arrow-up 24 82 26 rotate=30
      - text: Close the dispenser.
        picture:
          - paper-towel-dispenser 58 52 88
          - hand-flat 46 48 48 rotate=20
          - arrow-right 15 30 26

  - key: replace-toilet-paper
    title: Replace toilet paper
    spoken_text: Time to replace the toilet paper.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [toilet roll, bath tissue, restroom, restock]
    person: anna
    picture:
      - toilet-paper-mounted 62 38 68
      - hand-palm-up 72 74 46
      - toilet-paper-tube 24 82 44 rotate=-15
      - arrow-curved 17 52 28 flip
    steps:
      - text: Take off the empty roll.
        picture:
          - toilet-paper-bracket 42 38 70
          - hand-hold 76 68 42
          - toilet-paper-tube -17 0 58 held
          - arrow-down 14 62 30
      - text: Throw the empty roll away.
        picture:
          - trash-can 44 68 62
          - toilet-paper-tube 44 22 48 rotate=-20
          - arrow-down 82 40 30
      - text: Get a new roll.
        picture:
          - hand-palm-up 66 72 60
          - toilet-paper-spare -12 -16 78 held
      - text: Put the new roll on the holder.
        picture:
          - toilet-paper-bracket 50 36 68
          - hand-hold 78 66 38
          - toilet-paper-spare -20 5 54 held
          - arrow-up 14 60 30

  - key: disinfect-door-handles
    title: Disinfect door handles
    spoken_text: Time to disinfect the door handles.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [doorknobs, sanitize, germs, wipe handles]
    person: kai
    picture:
      - door-lever 42 42 80
      - hand-flat 68 54 40 rotate=-25 gloves=yellow
      - cloth 0 -5 32 held
      - spray-bottle 18 76 44
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Spray the cloth, away from your face.
        picture:
          - spray-bottle 24 56 72
          - cloth 74 46 48
          - spray-mist 58 34 30 rotate=15
      - text: Wipe the whole handle.
        picture:
          - door-lever 46 46 90
          - hand-flat 68 56 46 rotate=-15 gloves=yellow
          - cloth 0 -5 38 held
          - arrow-both 62 18 34
      - text: Let the handle air dry.
        picture:
          - door-lever 40 56 78
          - drops 56 66 20
          - timer 78 24 42
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: clean-up-a-spill
    title: Clean up a spill
    spoken_text: Time to clean up the spill.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [puddle, wet floor, mess, wipe up]
    person: mei
    picture:
      - spilled-cup 44 60 86
      - wet-floor-sign 78 26 46
      - hand-flat 70 78 38 rotate=-25 gloves=yellow
      - cloth 0 -5 34 held
    steps:
      - text: Put out the wet floor sign.
        picture:
          - spilled-cup 74 76 50
          - wet-floor-sign 30 50 84
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Soak up the spill with paper towels.
        picture:
          - spilled-cup 44 44 86
          - hand-flat 68 72 44 rotate=-20 gloves=yellow
          - cloth 0 -6 40 held color=white
      - text: Throw the wet towels away.
        picture:
          - trash-can 44 68 62
          - hand-pinch 62 16 44 gloves=yellow
          - cloth -2 10 30 held rotate=-20 color=white
          - arrow-down 84 54 26
      - text: Mop the spot.
        picture:
          - floor 50 50 100
          - puddle 68 88 44 color=orange
          - figure-long-tool 44 49 96 gloves=yellow
          - mop 3 6 73 held rotate=-26

  - key: stack-chairs
    title: Stack chairs
    spoken_text: Time to stack the chairs.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [put away chairs, seats, clear the room, pile]
    person: marcus
    picture:
      - chair-stack 72 64 68
      - figure-hold 27 51 98
      - stacking-chair 12 -4 46 held
    steps:
      - text: Bend your knees to lift one chair.
        picture:
          - figure-squat 36 50 100
          - stacking-chair 4 -12 54 held
          - arrow-up 66 22 30
      - text: Set it on top of another chair.
        picture:
          - stacking-chair 44 70 56
          - stacking-chair 44 29 56
          - arrow-down 82 48 36
      - text: Stop at five chairs.
        picture:
          - chair-stack-full 36 50 96
          - numeral-five 80 28 34

  - key: clean-the-drinking-fountain
    title: Clean the drinking fountain
    spoken_text: Time to clean the drinking fountain.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [water fountain, bubbler, sanitize, spout]
    person: grace
    picture:
      - wall-fountain-running 44 48 84
      - hand-flat 74 72 42 rotate=-25 gloves=yellow
      - cloth 0 -5 34 held color=green
      - spray-bottle 16 78 38
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Spray the cloth, away from your face.
        picture:
          - spray-bottle 24 56 72
          - cloth 74 46 48 color=green
          - spray-mist 58 34 30 rotate=15
      - text: Wipe the spout and the button.
        picture:
          - wall-fountain 54 46 90
          - hand-flat 26 58 40 rotate=30 gloves=yellow
          - cloth 0 -5 32 held color=green
      - text: Wipe the basin.
        picture:
          - wall-fountain 46 54 88
          - hand-flat 66 60 42 rotate=-20 gloves=yellow
          - cloth 0 -5 34 held color=green
          - arrow-circular 36 16 26
      - text: Run the water to rinse it.
        picture:
          - wall-fountain-running 46 46 88
          - hand-press 63 72 46 gloves=yellow

  - key: shake-out-floor-mats
    title: Shake out floor mats
    spoken_text: Time to shake out the floor mats.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [doormat, rug, entrance mat, dust]
    person: emma
    picture:
      - figure-hold 27 51 98 gloves=yellow
      - floor-mat-shaken 25 11 58 held
      - dust-cloud 80 24 36
    steps:
      - text: Roll up the mat.
        picture:
          - floor-mat-rolled 46 60 90
          - hand-give 76 36 42 rotate=-20 gloves=yellow
          - arrow-left 34 26 34
      - text: Carry the mat outside.
        picture:
          - door-open 76 56 80
          - figure-carry 33 52 94 gloves=yellow
          - floor-mat-roll 2 0 42 held
      - text: Shake the mat away from your face.
        picture:
          - hand-hold 19 46 36 flip gloves=yellow
          - floor-mat-shaken -28 14 68 held flip
          - dust-cloud 78 20 36
          - arrow-both 14 78 28 rotate=90
      - text: Sweep the floor under the mat.
        picture:
          - floor 50 50 100
          - figure-long-tool 42 49 96 gloves=yellow
          - broom 3 6 73 held rotate=-26
          - crumbs 84 86 22
      - text: Lay the mat flat by the door.
        picture:
          - door 50 36 68
          - floor-mat 50 80 68
          - arrow-down 86 52 28

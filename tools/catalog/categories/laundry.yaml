name: Laundry
position: 60
tile: green
synonyms: [chores]
tasks:
  - key: wash-clothes
    title: Wash clothes
    spoken_text: Time to wash your clothes.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [laundry, washer, washing machine, load]
    person: priya
    picture:
      - washing-machine 60 48 90
      - laundry-basket 26 77 50
    steps:
      - text: Bring your dirty clothes to the washer.
        picture:
          - washing-machine 78 73 54
          - figure-carry 33 52 94
          - laundry-basket 2 -2 38 held
      - text: Put the clothes in the washer.
        picture:
          - washing-machine-open 58 56 82
          - emoji:t-shirt 24 62 44 rotate=-20
          - arrow-curved 36 32 36
      - text: Add one cap of detergent. Keep it away from your face.
        picture:
          - washing-machine-open 68 62 64
          - detergent 20 62 56
          - arrow-curved 50 42 40
      - text: Close the door.
        picture:
          - washing-machine 44 50 94
          - hand-flat 66 68 46 rotate=-30
          - arrow-left 86 40 26
      - text: Press the start button.
        picture:
          - washing-machine 38 54 86
          - start-button 58 24 32
          - hand-press 77 45 46

  - key: sort-laundry
    title: Sort laundry
    spoken_text: Time to sort the laundry.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [lights and darks, whites, separate, dirty clothes]
    person: sam
    picture:
      - bust 50 32 60 face=down
      - basket-of-light-clothes 26 74 54
      - basket-of-dark-clothes 74 74 54
    steps:
      - text: Get the dirty clothes.
        picture:
          - figure-carry 44 52 94
          - laundry-basket 6 -2 48 held
      - text: Empty all the pockets.
        picture:
          - emoji:jeans 34 58 80
          - hand-pinch 76 22 42
          - emoji:key -4 4 26 held
          - emoji:coin 76 60 24
      - text: Put light clothes in one basket.
        picture:
          - basket-of-light-clothes 46 60 84
          - arrow-down 86 20 28
      - text: Put dark clothes in another basket.
        picture:
          - basket-of-dark-clothes 54 60 84
          - arrow-down 14 20 28

  - key: dry-clothes
    title: Dry clothes
    spoken_text: Time to dry your clothes.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [dryer, tumble dry, wet laundry, lint]
    person: marcus
    picture:
      - dryer 42 50 92
      - shirt 76 74 44 color=blue
    steps:
      - text: Clean the lint off the screen.
        picture:
          - lint-screen 42 50 84
          - hand-pinch 76 50 44
      - text: Put the wet clothes in the dryer.
        picture:
          - dryer-door-open 60 56 78
          - shirt 24 52 42 rotate=-20
          - drops 18 82 22
          - arrow-curved 38 24 32
      - text: Close the door.
        picture:
          - dryer-door-open 44 50 88
          - hand-flat 80 72 40 rotate=-20
          - arrow-left 62 58 28
      - text: Press the start button.
        picture:
          - dryer 38 54 86
          - start-button 58 24 32
          - hand-press 77 45 46
      - text: Wait until the clothes are dry and cool.
        picture:
          - dryer 36 56 80
          - timer 80 26 38
      - text: Put the dry clothes in the basket.
        picture:
          - dryer-door-open 34 42 66
          - laundry-basket 70 76 54
          - arrow-curved 76 32 30

  - key: fold-shirts
    title: Fold shirts
    spoken_text: Time to fold your shirts.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [folding, t-shirts, clean laundry, fold clothes]
    person: nia
    picture:
      - shirt 29 30 54 color=purple
      - folded-polo-shirt 70 72 58 color=purple
      - arrow-curved 74 26 32
    steps:
      - text: Lay the shirt flat.
        picture:
          - table-top 50 54 98
          - shirt 50 48 54 color=purple
      - text: Fold one side to the middle.
        picture:
          - shirt-one-side-folded 50 54 92 color=purple
          - arrow-curved 28 56 32
      - text: Fold the other side to the middle.
        picture:
          - shirt-both-sides-folded 46 54 92 color=purple
          - arrow-curved 72 58 32 flip
      - text: Fold the bottom up to the top.
        picture:
          - folded-polo-shirt 44 44 80 color=purple
          - hand-grip 44 78 40
          - arrow-up 86 56 34
      - text: Put the shirt in the drawer.
        picture:
          - drawer-open 50 64 70
          - folded-polo-shirt 50 38 42 color=purple
          - arrow-down 84 18 26

  - key: match-socks
    title: Match socks
    spoken_text: Time to match the socks.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pair socks, pairs, sort socks, clean laundry]
    person: leo
    picture:
      - sock-pair 46 54 90 color=orange
      - check 85 16 26
    steps:
      - text: Spread out the socks.
        picture:
          - single-sock 24 28 48 color=orange rotate=-20
          - single-sock 72 28 48 color=blue rotate=25
          - single-sock 28 74 48 color=purple rotate=30
          - single-sock 74 74 48 color=orange rotate=-15
      - text: Pick up one sock.
        picture:
          - hand-pinch 68 22 50
          - single-sock -8 32 76 held color=orange
      - text: Find the sock that looks the same.
        picture:
          - sock-pair 36 40 68 color=orange
          - single-sock 82 34 40 color=blue
          - hand-press 68 76 42
      - text: Fold the tops together.
        picture:
          - sock-pair-cuffed 42 52 92 color=orange
          - arrow-curved 78 24 32
      - text: Put the pair in the drawer.
        picture:
          - drawer-open 50 64 70
          - sock-pair 50 36 44 color=blue
          - arrow-down 84 18 26

  - key: hang-up-clothes
    title: Hang up clothes
    spoken_text: Time to hang up your clothes.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [hanger, closet, wardrobe, put away clothes]
    person: anna
    picture:
      - closet 62 48 74
      - figure-reach-up 30 56 86
      - t-shirt-on-hanger 24 14 44 held color=orange
    steps:
      - text: Get a hanger.
        picture:
          - hanger 44 44 84
          - hand-hold 78 62 40
      - text: Slide the hanger into the shirt.
        picture:
          - hanger 44 24 60
          - shirt 44 64 72 color=orange
          - arrow-down 86 24 28
      - text: Straighten the shirt on the hanger.
        picture:
          - t-shirt-on-hanger 50 48 92 color=orange
          - hand-flat 62 74 44 rotate=-20
      - text: Hang it in the closet.
        picture:
          - closet 50 50 96
          - t-shirt-on-hanger 64 40 46 color=orange
          - arrow-up 62 76 24

  - key: iron-a-shirt
    title: Iron a shirt
    spoken_text: Time to iron your shirt.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [ironing, press, wrinkles, ironing board]
    person: omar
    picture:
      - ironing-board 50 58 84
      - shirt 42 56 46 color=yellow
      - clothes-iron 60 28 52
    steps:
      - text: Set up the ironing board.
        picture:
          - ironing-board 50 42 96
      - text: Lay the shirt flat on the board.
        picture:
          - ironing-board 50 50 96
          - shirt 52 46 54 color=yellow
          - arrow-down 52 12 20
      - text: Plug in the iron.
        picture:
          - plug-beside-outlet 38 60 72
          - clothes-iron 74 24 48
          - arrow-left 52 90 20
      - text: Do not touch the hot metal.
        picture:
          - clothes-iron 40 52 74
          - heat 36 85 24
          - do-not-touch-sign 77 22 42
      - text: Keep the iron moving over the shirt.
        picture:
          - shirt 50 54 92 color=yellow
          - clothes-iron 52 50 56
          - hand-hold 66 36 32
          - arrow-both 50 78 34
      - text: Stand the iron up.
        picture:
          - ironing-board 50 64 72
          - clothes-iron 52 30 54 rotate=90
          - arrow-up 82 28 26
      - text: Unplug the iron.
        picture:
          - plug-beside-outlet 36 58 68
          - clothes-iron 80 28 48 rotate=90
          - arrow-right 82 74 28
      - text: Let the iron cool before you put it away.
        picture:
          - clothes-iron 50 60 76 rotate=90
          - heat 16 56 30
          - timer 81 21 34

  - key: change-the-sheets
    title: Change the sheets
    spoken_text: Time to change your sheets.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [bedding, linens, clean sheets, fitted sheet]
    person: priya
    picture:
      - bed-with-fitted-sheet 50 72 78 color=pink
      - laundry-basket 21 24 38
      - towel-folded 78 20 40 color=pink
      - arrow-circular 50 28 26
    steps:
      - text: Pull off the dirty sheets.
        picture:
          - bed-sheet 50 58 96
          - hand-pinch 62 38 40 rotate=-25
          - arrow-up 32 26 28
      - text: Put them in the laundry basket.
        picture:
          - cloth 50 46 60 color=blue
          - laundry-basket-empty 50 66 78
          - arrow-down 86 20 28
      - text: Stretch the fitted sheet over each corner.
        picture:
          - bed-with-fitted-sheet 50 54 96 color=pink
          - hand-pinch 32 32 38 rotate=-35
          - arrow-left 70 32 28
      - text: Spread the top sheet and blanket.
        picture:
          - bed-unmade 50 56 96 color=purple
          - arrow-left 50 22 34
      - text: Put on a clean pillowcase.
        picture:
          - pillow-half-in-case 50 56 94 color=pink
          - arrow-right 50 18 30

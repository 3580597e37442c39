name: Dressing
position: 20
tile: purple
tasks:
  - key: get-dressed
    title: Get dressed
    spoken_text: Time to get dressed.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [clothes, outfit, shirt, pants, wear]
    person: ben
    picture:
      - bust-pull-on-shirt 36 52 72
      - emoji:jeans 82 66 46
      - shirt 80 24 34 color=green
    steps:
      - text: Choose your clothes.
        picture:
          - shirt 30 32 56 color=green
          - emoji:jeans 76 42 62
          - hand-point 38 76 46
      - text: Put on your underwear.
        picture:
          - hands-hold 50 54 96 rotate=180
          - underwear 0 -4 80 held rotate=180
          - arrow-up 50 22 30
      - text: Put on your shirt.
        picture:
          - bust-pull-on-shirt 50 50 100
          - arrow-down 87 44 26
      - text: Put on your pants.
        picture:
          - figure-pull-on-pants 50 50 100
          - arrow-up 82 70 30
          - arrow-up 18 70 30
      - text: Put on your socks.
        picture:
          - foot-sock 46 52 94 color=orange
          - arrow-up 74 42 32
      - text: Put on your shoes.
        picture:
          - foot-shoe 48 52 94 color=red
          - arrow-down 76 30 32

  - key: put-on-pajamas
    title: Put on pajamas
    spoken_text: Time to put on your pajamas.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pjs, nightclothes, sleepwear, bedtime]
    person: zoe
    picture:
      - bust 42 54 92 outfit=pajamas
      - emoji:crescent-moon 83 22 30
    steps:
      - text: Get your pajamas.
        picture:
          - pajama-pants 72 60 66
          - pajama-top 34 44 64
          - emoji:crescent-moon 82 15 22
      - text: Take off your day clothes.
        picture:
          - bust-take-off-shirt 46 50 100 color=yellow
          - arrow-up 90 40 26
      - text: Put on your pajama top.
        picture:
          - bust-hands-on-chest 46 50 100 outfit=pajamas
          - arrow-down 87 44 26
      - text: Put on your pajama pants.
        picture:
          - pajama-pants 50 54 88
          - hand-hold 80 20 34
          - hand-hold 20 20 34 flip
          - arrow-up 88 62 28
      - text: Put your day clothes in the basket.
        picture:
          - laundry-basket-empty 56 66 74
          - shirt 28 26 44 color=yellow rotate=-15
          - arrow-curved 66 28 32

  - key: put-on-a-coat
    title: Put on a coat
    spoken_text: Time to put on your coat.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [jacket, zipper, zip up, outerwear]
    person: kai
    picture:
      - bust-coat-one-sleeve 42 56 88 color=red
      - coat 80 22 38 color=red
    steps:
      - text: Get your coat.
        picture:
          - coat-hooks 46 16 60
          - coat 46 56 76 color=red
          - hand-hold 80 52 36
      - text: Put one arm in a sleeve.
        picture:
          - bust-coat-one-sleeve 46 50 100 color=red
          - arrow-up 89 78 24 rotate=20
      - text: Put your other arm in the other sleeve.
        picture:
          - bust-coat-open 54 50 100 color=red
          - arrow-up 11 78 24 rotate=-20
      - text: Pull the zipper up.
        picture:
          - coat-with-zipper 46 50 92 color=red
          - hand-pinch 64 62 44
          - arrow-up 86 18 28

  - key: put-on-shoes
    title: Put on shoes
    spoken_text: Time to put on your shoes.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [sneakers, footwear, velcro, feet]
    person: leo
    picture:
      - sneaker-with-straps 30 80 54 color=red
      - foot-in-strap-shoe 62 50 74 color=red
      - arrow-down 18 40 28
    steps:
      - text: Sit down with your shoes.
        picture:
          - figure-sit 40 48 100
          - sneaker-with-straps 78 84 40 color=red
      - text: Open the straps.
        picture:
          - sneaker-with-straps 48 68 92 color=red
          - hand-pinch 66 42 46
          - arrow-up 36 22 30
      - text: Slide one foot into its shoe.
        picture:
          - foot-sock 36 40 62 color=yellow rotate=25
          - sneaker-with-straps 56 76 80 color=red
          - arrow-down 78 32 30
      - text: Put on your other shoe.
        picture:
          - foot-in-strap-shoe 66 40 64 color=red
          - foot-in-strap-shoe 36 62 70 color=red
      - text: Press the straps closed.
        picture:
          - sneaker-with-straps 48 70 92 color=red
          - hand-point 48 32 52 rotate=180
          - arrow-down 82 36 28

  - key: tie-shoelaces
    title: Tie shoelaces
    spoken_text: Time to tie your shoes.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [laces, bow, knot, tie shoes]
    person: emma
    picture:
      - shoelaces-tied 50 50 98
    steps:
      - text: Hold one lace in each hand.
        picture:
          - shoelaces-loose 50 54 84
          - hand-grip 85 36 36
          - hand-grip 15 36 36 flip
      - text: Cross the laces.
        picture:
          - shoelaces-crossed 50 50 98
      - text: Tuck one lace under and pull.
        picture:
          - shoelaces-knotted 50 50 98
          - arrow-left 13 22 22
          - arrow-right 87 22 22
      - text: Make a loop with each lace.
        picture:
          - shoelaces-looped 50 50 98
      - text: Cross the loops.
        picture:
          - shoelaces-loops-crossed 50 50 98
      - text: Tuck one loop through the hole.
        picture:
          - shoelaces-loops-crossed 44 52 92
          - hand-pinch 79 24 38
          - arrow-curved 70 52 26 rotate=110
      - text: Pull both loops tight.
        picture:
          - shoelaces-tied 50 54 84
          - hand-grip 85 46 36
          - hand-grip 15 46 36 flip
          - arrow-both 50 9 30

  - key: button-a-shirt
    title: Button a shirt
    spoken_text: Time to button your shirt.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [buttons, dress shirt, blouse, fasten]
    person: walter
    picture:
      - bust-hold 50 50 100 face=down
      - shirt-placket 0 -30 100 held
    steps:
      - text: Put on the shirt.
        picture:
          - bust-coat-one-sleeve 38 60 80 color=teal
          - button-shirt 78 22 40 color=teal
      - text: Line up a button with its hole.
        picture:
          - button-and-buttonhole 50 48 94 color=teal
          - arrow-left 50 82 26
      - text: Push the button through the hole.
        picture:
          - button-in-buttonhole 44 48 86 color=teal
          - hand-pinch 72 56 52
      - text: Button the rest of the buttons.
        picture:
          - button-shirt 48 50 94 color=teal
          - hand-pinch 70 76 42

  - key: put-on-a-belt
    title: Put on a belt
    spoken_text: Time to put on your belt.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [buckle, belt loops, waist, pants]
    person: ben
    picture:
      - belt-buckled 50 50 100
    steps:
      - text: Get your belt.
        picture:
          - belt 44 46 86
          - hand-hold 82 46 36
      - text: Push the tip through the first loop.
        picture:
          - belt-in-first-loop 52 50 98
          - arrow-right 66 37 26
      - text: Slide the belt through all the loops.
        picture:
          - belt-unbuckled 44 50 98
          - arrow-circular 86 36 26
      - text: Fasten the buckle.
        picture:
          - belt-buckled 50 50 98
          - hand-pinch 76 36 42
          - hand-pinch 24 36 42 flip

  - key: dress-for-rain
    title: Dress for rain
    spoken_text: It is raining. Time to put on your rain gear.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [raincoat, umbrella, rain boots, wet weather]
    person: nia
    picture:
      - hooded-raincoat 34 62 66
      - rubber-rain-boots 79 78 40 color=red
      - emoji:cloud-with-rain 74 24 44
    steps:
      - text: Put on your rain boots.
        picture:
          - rubber-rain-boots 46 58 80 color=red
          - arrow-down 82 24 30
      - text: Put on your raincoat.
        picture:
          - hooded-raincoat 48 51 92
          - drops 85 16 24
      - text: Pull up your hood.
        picture:
          - bust 46 52 96 outfit=coat
          - raincoat-hood 46 52 96
          - arrow-up 87 36 28
      - text: Take your umbrella.
        picture:
          - hand-hold 60 78 38
          - emoji:umbrella -4 -30 88 held

  - key: put-on-a-hat-and-gloves
    title: Put on a hat and gloves
    spoken_text: It is cold. Time to put on your hat and gloves.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [winter, mittens, beanie, scarf, cold weather]
    person: mei
    picture:
      - knit-hat 50 28 56 color=red
      - hands-open 50 70 70 gloves=purple
    steps:
      - text: Get your hat, scarf and gloves.
        picture:
          - knit-hat 30 28 54 color=red
          - emoji:scarf 74 42 46
          - emoji:gloves 36 74 46
      - text: Pull your hat over your ears.
        picture:
          - bust 46 58 84 outfit=coat
          - knit-hat 46 23 46 color=red
          - arrow-down 84 30 30
      - text: Put on your scarf.
        picture:
          - bust 46 50 100 outfit=coat
          - scarf-on-neck 46 50 100 color=red
          - arrow-left 84 58 24
      - text: Put on your gloves.
        picture:
          - hands-open 50 50 96 gloves=purple
          - emoji:snowflake 86 14 22

name: Hygiene
position: 10
tile: blue
synonyms: [grooming, personal care]
tasks:
  - key: brush-teeth
    title: Brush teeth
    spoken_text: Time to brush your teeth.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [tooth, toothbrush, toothpaste, dental, clean teeth]
    person: sam
    picture:
      - bust-hand-at-mouth 50 50 100 face=grin
      - toothbrush -7 -1 46 held
      - suds 24 52 16
    steps:
      - text: Wet your toothbrush.
        picture:
          - faucet-running 36 46 88
          - toothbrush 59 80 72
      - text: Put toothpaste on the brush.
        picture:
          - toothpaste 30 33 62 rotate=42
          - toothbrush 63 79 70
      - text: Brush all your teeth.
        picture:
          - bust-hand-at-mouth 46 50 100 face=grin
          - toothbrush -9 -1 46 held
          - arrow-both 84 28 28
          - suds 35 54 13
      - text: Spit in the sink.
        picture:
          - bust 50 31 62 face=blow
          - sink-basin 50 70 84
          - drops 50 46 17
      - text: Rinse your toothbrush.
        picture:
          - faucet-running 30 42 80
          - hand-grip 78 74 46
          - toothbrush -24 -2 68 held
          - suds 26 82 24

  - key: wash-hands
    title: Wash hands
    spoken_text: Time to wash your hands.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [soap, sink, germs, clean hands, handwashing]
    person: nia
    picture:
      - faucet-running 49 35 68
      - hands-rub 50 67 64
      - suds 76 50 26
      - suds 26 58 20
    steps:
      - text: Turn on the water.
        picture:
          - faucet-running 48 64 98
          - hand-hold 51 21 50
          - arrow-circular 78 56 30
      - text: Wet your hands.
        picture:
          - hands-open 50 68 64
          - faucet-running 49 37 72
      - text: Put soap on your hands.
        picture:
          - soap-pump 73 52 80
          - hand-palm-up 29 60 56 flip
          - suds -6 -8 26 held
      - text: Rub your hands together for 20 seconds.
        picture:
          - hands-rub 44 56 84
          - suds 42 38 36
          - timer 83 18 32
      - text: Rinse off the soap.
        picture:
          - hands-rub 50 66 62
          - faucet-running 49 37 72
          - drops 85 70 22
          - drops 15 70 20
      - text: Turn off the water.
        picture:
          - faucet 42 62 78
          - hand-hold 54 31 52
          - water-off 82 82 32
      - text: Dry your hands.
        picture:
          - towel 46 42 84
          - hands-rub 58 68 60

  - key: take-a-shower
    title: Take a shower
    spoken_text: Time to take a shower.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [bathe, wash, body, bath]
    person: marcus
    picture:
      - shower-spray 50 50 100
      - bust-hand-at-chest 52 66 68 outfit=bare face=calm
      - suds 34 82 24
      - suds 76 74 16
    steps:
      - text: Turn on the water.
        picture:
          - shower-spray 42 44 84
          - shower-handle 48 77 38
          - hand-hold 66 82 40
      - text: Check that the water is warm, not hot.
        picture:
          - shower-spray 44 50 96
          - hand-palm-up 52 66 66
          - emoji:thermometer 84 28 36
      - text: Take off your clothes.
        picture:
          - bust-show 38 58 80 outfit=bare
          - shirt 6 12 42 held color=orange rotate=15
      - text: Wash your body with soap.
        picture:
          - bust-hand-at-chest 50 50 100 outfit=bare
          - emoji:soap -10 -4 30 held
          - suds 22 68 26
          - suds 76 64 20
      - text: Rinse off all the soap.
        picture:
          - shower-spray 50 50 100
          - bust-hands-on-chest 56 70 60 outfit=bare face=calm
          - suds 22 88 20
          - drops 86 74 20
      - text: Turn off the water.
        picture:
          - shower-handle 42 50 72
          - hand-hold 62 70 56
          - water-off 81 19 36
      - text: Dry your body with a towel.
        picture:
          - bust-hand-at-chest 50 50 100 outfit=bare
          - hand-towel -8 -3 46 held

  - key: take-a-bath
    title: Take a bath
    spoken_text: Time to take a bath.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [bathtub, tub, bathe, soak]
    person: omar
    picture:
      - figure-in-bathtub 50 50 98 outfit=bare
    steps:
      - text: Fill the tub with water.
        picture:
          - bathtub-filling 50 48 96
      - text: Check that the water is warm, not hot.
        picture:
          - bathtub-filling 46 54 88
          - hand-flat 52 38 44 rotate=200
          - emoji:thermometer 81 22 34
      - text: Take off your clothes.
        picture:
          - bust-show 38 60 80 outfit=bare
          - shirt 6 12 42 held color=orange rotate=15
      - text: Hold the bar and get in slowly.
        picture:
          - bath-grab-bar 62 40 50
          - bust-show 37 36 68 outfit=bare
          - bubble-bath 46 60 80
          - arrow-curved 83 40 28 flip
      - text: Wash your body with soap.
        picture:
          - bust-hand-at-chest 48 36 70 outfit=bare
          - emoji:soap -8 -6 24 held
          - bubble-bath 50 62 78
      - text: Hold the bar and get out slowly.
        picture:
          - bath-grab-bar 42 40 50
          - bust-show 67 36 68 outfit=bare flip
          - bubble-bath 58 60 80
          - arrow-curved 17 44 30 flip
      - text: Dry your body with a towel.
        picture:
          - bust-hand-at-chest 50 50 100 outfit=bare
          - hand-towel -8 -3 46 held color=orange

  - key: wash-face
    title: Wash your face
    spoken_text: Time to wash your face.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [face wash, cleanser, washcloth, skin care]
    person: mei
    picture:
      - bust-hands-on-cheeks 50 50 100 face=calm
      - suds 30 42 22
      - suds 70 42 22
      - drops 87 20 22
    steps:
      - text: Wet your face with warm water.
        picture:
          - bust-hands-on-cheeks 62 58 84 face=calm
          - faucet-running 24 42 60
          - drops 88 28 20
          - drops 62 80 20
      - text: Put soap on your hands.
        picture:
          - soap-pump 73 52 80
          - hand-palm-up 29 60 56 flip
          - suds -6 -8 26 held
      - text: Rub your face gently with your eyes closed.
        picture:
          - bust-hands-on-cheeks 46 50 100 face=calm
          - suds 28 44 20
          - suds 64 44 20
          - arrow-circular 85 20 26
      - text: Rinse off the soap.
        picture:
          - bust-hands-on-cheeks 48 34 68 face=calm
          - sink-basin 50 72 80
          - drops 18 42 24
          - drops 80 36 24
      - text: Pat your face dry.
        picture:
          - bust-hand-at-face 50 50 100 face=calm
          - hand-towel 0 6 46 held color=orange

  - key: wash-hair
    title: Wash your hair
    spoken_text: Time to wash your hair.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [shampoo, conditioner, scalp, lather]
    person: sam
    picture:
      - bust-hands-on-head 44 56 88 outfit=bare face=calm
      - hair-lather 44 56 88
      - shampoo-bottle 86 79 42 color=pink
    steps:
      - text: Check that the water is warm, not hot.
        picture:
          - shower-spray 44 50 96
          - hand-palm-up 52 66 66
          - emoji:thermometer 84 28 36
      - text: Wet your hair.
        picture:
          - shower-spray 50 50 100
          - bust 52 64 72 outfit=bare face=calm
          - drops 52 36 16
      - text: Put a little shampoo in your hand.
        picture:
          - shampoo-bottle 60 32 62 color=pink rotate=-125
          - hand-palm-up 48 75 76
          - lotion-dollop 0 -7 24 held
      - text: Rub the shampoo into your hair.
        picture:
          - bust-hands-on-head 50 50 100 outfit=bare face=calm
          - hair-lather 50 50 100
      - text: Rinse your hair with your eyes closed.
        picture:
          - shower-spray 50 50 100
          - bust-hands-on-head 52 66 68 outfit=bare face=calm
          - suds 52 37 20
          - suds 87 82 18
      - text: Dry your hair with a towel.
        picture:
          - bust-hand-at-hair 50 50 100 outfit=bare
          - towel-on-head -27 29 100 held color=teal
          - drops 12 26 20

  - key: brush-hair
    title: Brush your hair
    spoken_text: Time to brush your hair.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [comb, hairbrush, tangles, grooming]
    person: anna
    picture:
      - bust-hand-at-ear 48 50 100
      - hairbrush -5 -14 50 held color=purple rotate=-18
    steps:
      - text: Get your hairbrush.
        picture:
          - hand-hold 60 74 50
          - hairbrush 0 -24 90 held color=purple
      - text: Brush the ends of your hair first.
        picture:
          - bust-show 42 50 100
          - hairbrush -10 -6 42 held color=purple rotate=-55
          - arrow-down 84 28 26
      - text: Brush from the top down.
        picture:
          - bust-hand-at-ear 52 50 100
          - hairbrush -6 -16 50 held color=purple rotate=-22
          - arrow-down 14 36 40
      - text: Check your hair in the mirror.
        picture:
          - mirror 50 50 100
          - bust 50 58 62
          - sparkle 82 20 28

  - key: dry-hair
    title: Dry your hair
    spoken_text: Time to dry your hair.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [hair dryer, blow dry, blow dryer, wet hair]
    person: priya
    picture:
      - bust-show 38 58 84
      - hair-dryer 5 -14 42 held color=purple rotate=40
      - breath 47 23 22 flip rotate=40
    steps:
      - text: Dry your hands first.
        picture:
          - towel 46 42 84
          - hands-rub 58 68 60
      - text: Keep the dryer away from water.
        picture:
          - sink 34 66 64
          - hair-dryer 70 31 40 color=purple
          - prohibited 69 31 58
          - drops 22 24 24
      - text: Plug in the dryer.
        picture:
          - plug-beside-outlet 38 60 72
          - hair-dryer 76 26 44 color=purple
          - arrow-left 52 90 20
      - text: Keep the dryer moving around your hair.
        picture:
          - bust-show 38 58 84 face=calm
          - hair-dryer 5 -14 42 held color=purple rotate=40
          - arrow-both 50 12 36
      - text: Turn off the dryer.
        picture:
          - hair-dryer 40 44 78 color=purple
          - hand-press 72 70 48
          - appliance-power-button 20 76 32
      - text: Unplug the dryer.
        picture:
          - plug-beside-outlet 40 52 76
          - hand-hold 76 64 42
          - arrow-right 70 30 34

  - key: floss-teeth
    title: Floss teeth
    spoken_text: Time to floss your teeth.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [dental floss, flossing, gums, tooth]
    person: nia
    picture:
      - bust-floss 44 54 92 face=grin
      - floss-box 85 18 30
    steps:
      - text: Pull out a long piece of floss.
        picture:
          - floss-box 36 58 70
          - hand-pinch 80 39 38
      - text: Wrap the floss around two fingers.
        picture:
          - floss-on-fingers 50 46 96
      - text: Slide it gently between your top teeth.
        picture:
          - floss-upper-teeth 50 49 94
      - text: Slide it gently between your bottom teeth.
        picture:
          - floss-lower-teeth 50 50 94
      - text: Throw the floss away.
        picture:
          - trash-can 44 68 62
          - hand-pinch 62 16 44
          - floss-strand -2 12 32 held
          - arrow-down 84 54 26

  - key: use-the-toilet
    title: Use the toilet
    spoken_text: Time to use the toilet.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [bathroom, restroom, potty, pee, poop]
    person: kai
    picture:
      - toilet-side 46 52 90
      - toilet-paper-on-holder 76 26 40
    steps:
      - text: Pull down your pants and underwear.
        picture:
          - toilet-side 24 72 48
          - figure-pull-on-pants 60 50 100
          - arrow-down 86 72 32
      - text: Sit on the toilet.
        picture:
          - toilet-side 40 66 66
          - figure-seated 58 47 96
      - text: Wipe with toilet paper.
        picture:
          - toilet-paper-on-holder 42 44 82
          - hand-pinch 70 70 54
      - text: Pull up your underwear and pants.
        picture:
          - toilet-side 24 72 48
          - figure-pull-on-pants 60 50 100
          - arrow-up 86 68 32
      - text: Flush the toilet.
        picture:
          - toilet-side 48 52 92
          - hand-press 42 34 46 rotate=-25
          - arrow-circular 76 42 28
      - text: Wash your hands with soap.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: put-on-deodorant
    title: Put on deodorant
    spoken_text: Time to put on deodorant.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [antiperspirant, underarms, armpits, sweat]
    person: ben
    picture:
      - bust-apply-deodorant 56 54 92 outfit=bare
      - deodorant 15 34 52
    steps:
      - text: Take off the cap.
        picture:
          - deodorant 40 62 74
          - deodorant-cap 40 16 74
          - arrow-up 76 28 36
      - text: Rub deodorant under one arm.
        picture:
          - bust-apply-deodorant 50 50 100 outfit=bare
      - text: Rub deodorant under your other arm.
        picture:
          - bust-apply-deodorant 50 50 100 outfit=bare flip
      - text: Put the cap back on.
        picture:
          - deodorant 40 58 80
          - deodorant-cap 40 28 80
          - arrow-down 76 30 36

  - key: shave-face
    title: Shave your face
    spoken_text: Time to shave.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [razor, beard, shaving cream, whiskers, stubble]
    person: marcus
    picture:
      - bust-shave 50 50 100 face=neutral
    steps:
      - text: Wet your face with warm water.
        picture:
          - bust-hands-on-cheeks 62 58 84 face=calm
          - faucet-running 24 42 60
          - drops 88 28 20
          - drops 62 80 20
      - text: Spread shaving cream on your face.
        picture:
          - bust 38 54 92
          - shaving-foam 38 54 92
          - shaving-cream 80 68 56 flip
      - text: Do not touch the sharp blade.
        picture:
          - emoji:razor 38 60 74
          - do-not-touch-sign 76 24 44
      - text: Shave down with slow, light strokes.
        picture:
          - bust-shave 52 50 100 face=neutral
          - arrow-down 14 42 34
      - text: Rinse the razor.
        picture:
          - faucet-running 52 42 82
          - emoji:razor 40 70 56
      - text: Rinse your face.
        picture:
          - bust-hands-on-cheeks 48 34 68 face=calm
          - sink-basin 50 72 80
          - drops 18 42 24
          - drops 80 36 24
      - text: Pat your face dry.
        picture:
          - bust-hand-at-face 50 50 100 face=calm
          - hand-towel 0 6 46 held color=teal

  - key: trim-nails
    title: Trim your nails
    spoken_text: Time to trim your nails.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [fingernails, nail clippers, cut nails, manicure]
    person: nia
    picture:
      - hand-with-nails 37 56 84
      - nail-clipper 75 22 48
    steps:
      - text: Get the nail clippers.
        picture:
          - hand-give 74 60 48
          - nail-clipper -20 -8 76 held
      - text: Clip only the white tip of each nail.
        picture:
          - hand-with-nails 36 58 80
          - nail-clipper 71 24 50
          - highlight-ring 46 29 22
      - text: File the sharp edges.
        picture:
          - hand-with-nails 44 60 78
          - nail-file 48 25 70 rotate=8
          - arrow-both 82 46 28
      - text: Throw the clippings away.
        picture:
          - trash-can 46 68 62
          - nail-clippings 46 22 38
          - arrow-down 82 38 28

  - key: blow-nose
    title: Blow your nose
    spoken_text: Time to blow your nose.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [tissue, runny nose, sneeze, stuffy]
    person: leo
    picture:
      - bust-blow-nose 44 52 96 face=calm
      - facial-tissue-box 84 26 32
    steps:
      - text: Take a tissue.
        picture:
          - facial-tissue-box 42 60 80
          - hand-pinch 70 24 50
      - text: Hold the tissue over your nose.
        picture:
          - bust-blow-nose 50 50 100
      - text: Blow gently through your nose.
        picture:
          - bust-blow-nose 44 50 100 face=calm
          - breath 84 42 28 rotate=15
      - text: Throw the tissue away.
        picture:
          - trash-can 44 68 62
          - hand-pinch 64 16 44
          - used-tissue -4 8 32 held
          - arrow-down 84 54 26
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: put-on-lotion
    title: Put on lotion
    spoken_text: Time to put on lotion.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [moisturizer, cream, dry skin, skin care]
    person: grace
    picture:
      - emoji:lotion-bottle 26 46 78
      - hand-palm-up 68 66 62
      - lotion-dollop 2 -9 30 held
    steps:
      - text: Put a little lotion in your hand.
        picture:
          - emoji:lotion-bottle 28 56 78
          - hand-palm-up 70 50 56
          - lotion-dollop -2 -7 22 held
          - arrow-down 28 11 18
      - text: Rub your hands together.
        picture:
          - hands-rub 50 52 92
          - lotion-smear 52 44 34
      - text: Rub lotion on your arms.
        picture:
          - forearm 50 40 98
          - lotion-smear -6 0 32 held
          - hand-flat 56 64 56 rotate=-20
          - arrow-both 42 14 34
      - text: Rub lotion on your legs.
        picture:
          - bare-leg 46 50 92
          - lotion-smear 49 50 28 rotate=90
          - hand-give 74 52 48

  - key: change-a-period-pad
    title: Change a period pad
    spoken_text: Time to change your pad.
    age: [teen, adult]
    setting: home
    synonyms: [menstruation, sanitary napkin, period, maxi pad]
    person: emma
    picture:
      - period-pad 34 48 86 rotate=-12
      - underwear 76 70 44 color=pink
      - emoji:drop-of-blood 78 28 30
    steps:
      - text: Take the used pad off your underwear.
        picture:
          - underwear 46 70 74 color=pink
          - period-pad 46 30 54
          - emoji:drop-of-blood 46 30 16
          - arrow-up 84 28 30
      - text: Wrap it in toilet paper.
        picture:
          - toilet-paper-on-holder 66 42 66
          - period-pad 28 64 58 rotate=-20
          - arrow-curved 30 20 28
      - text: Put it in the trash, not the toilet.
        picture:
          - trash-can 44 68 62
          - hand-pinch 66 18 44
          - period-pad -6 4 38 held rotate=-20
          - arrow-down 84 56 26
      - text: Unwrap a new pad.
        picture:
          - period-pad 50 38 70
          - period-pad-wrapper 50 72 64
          - arrow-up 85 36 30
      - text: Press the sticky side onto your underwear.
        picture:
          - underwear-with-pad 48 44 94 color=pink
          - hand-press 68 74 46
      - text: Pull up your underwear and pants.
        picture:
          - figure-pull-on-pants 50 50 100
          - arrow-up 82 70 30
          - arrow-up 18 70 30
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: clean-dentures
    title: Clean dentures
    spoken_text: Time to clean your dentures.
    age: [adult, older_adult]
    setting: home
    synonyms: [false teeth, denture brush, partial, soak]
    person: walter
    picture:
      - dentures-in-glass 40 52 86
      - toothbrush 86 52 80 rotate=90
    steps:
      - text: Take out your dentures.
        picture:
          - bust-show 36 56 88 face=open
          - dentures 6 -16 40 held
      - text: Rinse them with cool water.
        picture:
          - faucet-running 49 38 74
          - dentures 50 74 58
      - text: Brush them gently.
        picture:
          - dentures 44 60 80
          - toothbrush 62 30 70 flip rotate=180
          - suds 20 32 26
      - text: Rinse them again.
        picture:
          - dentures 50 74 58
          - faucet-running 49 36 70
          - sparkle 84 48 26
      - text: Soak them in a cup of water.
        picture:
          - dentures-in-glass 50 62 74
          - arrow-down 50 14 24

name: Calming down
position: 130
tile: blue
synonyms: [anxiety, meltdown, coping]
tasks:
  - key: take-deep-breaths
    title: Take deep breaths
    spoken_text: Take some slow, deep breaths.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [breathe, breathing, relax, calm down, anxious]
    person: mei
    picture:
      - bust-hands-on-chest 46 52 96 face=blow
      - breath 73 53 38
    steps:
      - text: Sit in a comfortable spot.
        picture:
          - figure-sit 54 48 100 face=calm
      - text: Put your hands on your chest.
        picture:
          - bust-hands-on-chest 50 50 100
      - text: Breathe in slowly through your nose.
        picture:
          - bust 36 52 96 face=calm
          - breath 80 42 32
          - arrow-left 54 43 26
      - text: Breathe out slowly through your mouth.
        picture:
          - bust 36 52 96 face=blow
          - breath 62 52 34
          - arrow-right 87 52 22
      - text: Do it three more times.
        picture:
          - bust-hands-on-chest 40 60 80 face=calm
          - arrow-circular 77 24 44
          - numeral-three 76 25 22

  - key: count-to-five
    title: Count to five
    spoken_text: Count slowly to five.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [counting, numbers, pause, calm down, angry]
    person: leo
    picture:
      - hand-counting-to-five 50 50 98
    steps:
      - text: Say one.
        picture:
          - hand-one-finger 38 52 92
          - numeral-one 78 26 38
      - text: Say two.
        picture:
          - hand-two-fingers 38 52 92
          - numeral-two 78 26 38
      - text: Say three.
        picture:
          - hand-three-fingers 36 52 92
          - numeral-three 78 26 38
      - text: Say four.
        picture:
          - hand-four-fingers 30 52 92
          - numeral-four 79 26 38
      - text: Say five.
        picture:
          - hand-open 38 54 88
          - numeral-five 80 72 36

  - key: squeeze-a-stress-ball
    title: Squeeze a stress ball
    spoken_text: Time to squeeze your stress ball.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [fidget, squishy, sensory, tension]
    person: marcus
    picture:
      - hand-squeeze-ball 50 50 96 color=yellow
    steps:
      - text: Hold the ball in your hand.
        picture:
          - hand-palm-up 52 72 88
          - stress-ball 0 -26 58 held color=yellow
      - text: Squeeze the ball tight.
        picture:
          - hand-squeeze-ball 56 50 70 color=yellow
          - arrow-down 48 11 20
          - arrow-up 48 89 20
      - text: Open your hand slowly.
        picture:
          - hand-open 50 50 98
          - stress-ball 0 -2 42 held color=yellow
      - text: Keep squeezing until you feel calm.
        picture:
          - bust-show 42 52 96 face=calm
          - stress-ball 0 -12 32 held color=yellow

  - key: go-to-a-quiet-place
    title: Go to a quiet place
    spoken_text: Take a break in a quiet place.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [calm corner, break, overwhelmed, alone time, sensory room]
    person: emma
    picture:
      - quiet-corner 68 62 60
      - figure-walk 24 54 88 face=calm
      - emoji:muted-speaker 62 20 30
    steps:
      - text: Tell someone you need quiet.
        picture:
          - bust-quiet 25 69 62
          - bust 77 69 62 partner
          - speech-bubble 52 21 40
          - emoji:muted-speaker 0 0 22 held
      - text: Walk to your quiet place.
        picture:
          - quiet-corner 70 66 58
          - figure-walk 24 54 88
          - arrow-right 58 28 26
      - text: Sit down and rest.
        picture:
          - quiet-corner 50 50 96
          - figure-seated 50 50 84 face=calm
      - text: Come back when you feel ready.
        picture:
          - quiet-corner 26 70 48
          - figure-walk 66 52 92
          - arrow-right 87 30 22

  - key: show-how-you-feel
    title: Show how you feel
    spoken_text: Show someone how you feel.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [feelings, emotions, mood, sad, angry]
    person: zoe
    picture:
      - feelings-chart 46 44 84
      - hand-press 80 80 38
    steps:
      - text: Stop and notice how you feel.
        picture:
          - bust-hand-at-chest 38 60 80 face=think
          - thought-bubble 77 24 44
          - emoji:red-heart 0 0 20 held
      - text: Look at the feelings chart.
        picture:
          - bust 26 68 64 face=look
          - feelings-chart 72 32 54
      - text: Point to the face that matches.
        picture:
          - feelings-chart 42 50 80
          - hand-press 78 54 42
      - text: Show it to someone you trust.
        picture:
          - bust 78 70 60 partner
          - bust 24 70 60
          - feelings-chart 51 24 44

  - key: use-a-weighted-blanket
    title: Use a weighted blanket
    spoken_text: Time to rest with your weighted blanket.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [heavy blanket, deep pressure, lap pad, sensory]
    person: ben
    picture:
      - bust-in-blanket 50 50 98 face=calm color=purple
    steps:
      - text: Get your weighted blanket.
        picture:
          - hands-hold 50 50 98
          - weighted-blanket 0 -4 80 held color=purple
      - text: Sit on the couch.
        picture:
          - couch 50 62 92 color=orange
          - figure-seated 56 50 90
      - text: Pull the blanket over your legs.
        picture:
          - couch 50 62 92 color=orange
          - figure-seated 56 50 90
          - blanket-on-lap 56 50 90 color=purple
          - arrow-up 82 20 26
      - text: Keep your face and neck uncovered.
        picture:
          - bust-in-blanket 50 52 94 color=purple
          - highlight-ring 50 27 48
          - check 86 15 24
      - text: Take it off when you are ready.
        picture:
          - figure-reach 33 52 94
          - weighted-blanket 21 18 54 held color=purple
          - arrow-right 74 16 26

  - key: wear-noise-blocking-headphones
    title: Wear noise-blocking headphones
    spoken_text: Put on your headphones to make it quieter.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [ear defenders, earmuffs, too loud, noise canceling, sensory]
    person: kai
    picture:
      - bust 40 54 92 face=calm
      - headphones 0 -7 58 held color=red
      - emoji:muted-speaker 84 22 28
    steps:
      - text: Notice when it is too loud.
        picture:
          - bust-hands-on-ears 60 58 84 face=pain
          - emoji:speaker-high-volume 19 22 36
      - text: Get your headphones.
        picture:
          - headphones 44 48 82 color=red
          - hand-hold 80 64 38
      - text: Put them over both ears.
        picture:
          - bust 50 54 92
          - headphones 0 -7 58 held color=red
          - arrow-down 12 32 26
          - arrow-down 88 32 26
      - text: Take them off when it is quiet.
        picture:
          - bust-arms-up 50 62 76
          - headphones 50 24 50 color=red
          - arrow-up 90 16 22

  - key: rock-in-a-chair
    title: Rock in a chair
    spoken_text: Time to rock in your chair.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [rocking chair, rocker, sway, soothe]
    person: grace
    picture:
      - figure-in-rocking-chair 56 46 104 face=calm
    steps:
      - text: Hold the chair steady.
        picture:
          - rocking-chair 68 56 80
          - figure-hold 32 52 94
      - text: Sit down slowly.
        picture:
          - figure-in-rocking-chair 50 48 100
          - arrow-down 80 34 32
      - text: Rock gently back and forth.
        picture:
          - figure-in-rocking-chair 50 48 96 face=calm rotate=-10
          - arrow-both 74 26 40
      - text: Stop rocking before you stand up.
        picture:
          - rocking-chair 38 56 80
          - figure-stand 72 52 94
          - arrow-up 44 34 28

  - key: blow-bubbles
    title: Blow bubbles
    spoken_text: Time to blow bubbles.
    age: [child, teen]
    setting: home
    synonyms: [bubble wand, soap bubbles, breathing, sensory play]
    person: zoe
    picture:
      - bust-eat 34 58 84 face=blow
      - bubble-wand 0 -4 34 held color=yellow rotate=-10
      - emoji:bubbles 77 34 44
    steps:
      - text: Open the bubble bottle.
        picture:
          - bubble-bottle 42 60 78
          - hand-pinch 66 17 44
          - bubble-bottle-cap -8 0 30 held
          - arrow-circular 82 56 26
      - text: Dip the wand in the bottle.
        picture:
          - bubble-wand 42 32 58 color=yellow rotate=180
          - bubble-bottle 42 68 64
          - arrow-down 76 36 32
      - text: Blow slowly through the wand.
        picture:
          - bust 30 60 80 face=blow
          - breath 50 59 24
          - bubble-wand 70 73 50 color=yellow
          - emoji:bubbles 82 32 32
      - text: Watch the bubbles float.
        picture:
          - bust 30 64 72 face=look
          - emoji:bubbles 72 30 54

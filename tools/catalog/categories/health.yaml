name: Health
position: 30
tile: pink
tasks:
  - key: take-medicine
    title: Take medicine
    spoken_text: Time to take your medicine.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pills, medication, meds, tablets, prescription]
    person: grace
    picture:
      - bust-eat 38 54 92 face=open
      - emoji:pill -8 -8 19 held
      - glass-of-water 85 78 36
    steps:
      - text: Get your pill organizer.
        picture:
          - hands-hold 50 46 100
          - pill-organizer 0 -4 88 held
      - text: Check that it is the right day and time.
        picture:
          - wall-calendar 28 30 52
          - wall-clock 76 30 44
          - pill-organizer 50 76 66
      - text: Get a glass of water.
        picture:
          - hand-hold 70 58 58
          - glass-of-water -20 -4 72 held
      - text: Take out only the medicine for right now.
        picture:
          - pill-organizer 40 26 72
          - hand-palm-up 58 76 76
          - pills 0 -8 30 held
          - arrow-down 86 44 24
      - text: Swallow your medicine with water.
        picture:
          - bust-drink 54 50 100 face=calm
          - pills 16 46 28

  - key: drink-water
    title: Drink water
    spoken_text: Time to drink some water.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [thirsty, hydrate, glass, fluids]
    person: mei
    picture:
      - bust-drink 50 50 100
    steps:
      - text: Get a glass.
        picture:
          - hand-hold 70 58 58
          - glass-empty -20 -4 72 held
      - text: Fill the glass with water.
        picture:
          - glass-of-water 54 74 52
          - faucet-running 53 42 82
      - text: Drink the water.
        picture:
          - bust-drink 50 50 100 face=calm

  - key: put-on-sunscreen
    title: Put on sunscreen
    spoken_text: Time to put on sunscreen.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [sunblock, sun lotion, sunburn, SPF]
    person: emma
    picture:
      - bust-hand-at-face 36 58 84
      - lotion-smear 29 52 12
      - sunscreen-tube 82 72 52
      - emoji:sun 80 20 36
    steps:
      - text: Squeeze sunscreen into your hand.
        picture:
          - sunscreen-tube 52 31 56 rotate=25
          - hand-palm-up 50 77 72
          - lotion-dollop -2 -7 22 held
      - text: Rub it on your face, away from your eyes.
        picture:
          - bust-hand-at-face 44 50 100 face=calm
          - lotion-smear 35 43 14
          - sunscreen-tube 85 24 40
      - text: Rub it on your ears and neck.
        picture:
          - bust-hands-on-ears 42 54 92
          - lotion-smear 42 64 15
          - sunscreen-tube 86 22 38
      - text: Rub it on your arms.
        picture:
          - forearm 50 48 98
          - lotion-smear -6 0 32 held
          - hand-flat 56 70 52 rotate=-20
          - emoji:sun 80 17 28
      - text: Rub it on your legs.
        picture:
          - bare-leg 46 50 92
          - lotion-smear 49 50 28 rotate=90
          - hand-give 74 56 48
          - emoji:sun 82 18 28

  - key: put-on-a-bandage
    title: Put on a bandage
    spoken_text: Put a bandage on your cut.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [band-aid, cut, scrape, first aid]
    person: zoe
    picture:
      - hand-open 50 50 98
      - bandage-strip 0 0 50 held rotate=-25
    steps:
      - text: Show the cut to someone who can help.
        picture:
          - bust 70 34 60 partner face=down
          - forearm 50 72 96
          - small-cut 0 0 26 held
      - text: Rinse the cut with water.
        picture:
          - forearm 52 76 92
          - small-cut 0 0 22 held
          - faucet-running 43 38 72
      - text: Pat the skin dry.
        picture:
          - forearm 50 40 98
          - small-cut -12 0 18 held
          - hand-flat 58 62 52
          - cloth 0 -8 40 held color=white
      - text: Peel the paper off the bandage.
        picture:
          - bandage-with-tabs 50 54 94
          - arrow-both 50 16 36
      - text: Press the bandage over the cut.
        picture:
          - forearm 50 38 98
          - bandage-strip 0 0 42 held rotate=-35
          - hand-press 62 62 54

  - key: take-temperature
    title: Take your temperature
    spoken_text: Time to take your temperature.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [thermometer, fever, sick, temp]
    person: leo
    picture:
      - bust 38 50 100 face=neutral
      - oral-thermometer 66 54 60 rotate=12
    steps:
      - text: Turn on the thermometer.
        picture:
          - oral-thermometer 46 34 88
          - hand-point 82 64 56
      - text: Put the tip under your tongue.
        picture:
          - bust-hand-at-mouth 44 50 100 face=open
          - oral-thermometer -4 -1 52 held
      - text: Keep your mouth closed until it beeps.
        picture:
          - bust 36 54 92 face=neutral
          - oral-thermometer 60 57 52 rotate=12
          - timer 80 22 34
      - text: Show the number to your helper.
        picture:
          - bust 72 42 60 partner face=down
          - hand-grip 28 76 44
          - oral-thermometer 22 -2 92 held
      - text: Wash the tip.
        picture:
          - faucet-running 30 44 78
          - oral-thermometer 62 76 70
          - suds 24 80 26

  - key: check-blood-pressure
    title: Check blood pressure
    spoken_text: Time to check your blood pressure.
    age: [adult, older_adult]
    setting: home
    synonyms: [BP, cuff, monitor, hypertension, heart]
    person: walter
    picture:
      - arm-in-pressure-cuff 50 50 98
      - blood-pressure-monitor 78 32 42
    steps:
      - text: Sit and rest for five minutes.
        picture:
          - figure-sit 42 48 100 face=calm
          - timer 78 26 38
      - text: Put the cuff on your upper arm.
        picture:
          - arm-in-pressure-cuff 50 50 98 face=down
          - blood-pressure-monitor 82 42 28
          - highlight-ring 56 73 32
      - text: Press the start button.
        picture:
          - blood-pressure-monitor 42 40 78
          - hand-press 73 75 44
      - text: Keep your arm still until it stops.
        picture:
          - arm-in-pressure-cuff 50 50 98 face=calm
          - blood-pressure-monitor 81 48 30
          - timer 76 16 28
      - text: Write down the numbers.
        picture:
          - blood-pressure-monitor 24 26 46
          - paper 56 64 66
          - hand-pinch 80 54 36
          - emoji:pencil -5 6 38 held

  - key: use-an-inhaler
    title: Use an inhaler
    spoken_text: Time to use your inhaler.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [asthma, puffer, breathing, wheeze]
    person: kai
    picture:
      - bust-hand-at-ear 44 50 100 face=blow
      - inhaler -13 -5 34 held rotate=14
    steps:
      - text: Take off the cap.
        picture:
          - inhaler 66 46 82
          - inhaler-cap 16 70 44
          - arrow-left 26 42 28
      - text: Shake the inhaler.
        picture:
          - hand-hold 68 46 50
          - inhaler -18 2 76 held
          - arrow-both 16 32 40 rotate=90
      - text: Breathe all the way out.
        picture:
          - bust 40 52 96 face=blow
          - breath 72 52 36
      - text: Close your lips around the mouthpiece.
        picture:
          - bust-hand-at-ear 44 50 100 face=blow
          - inhaler -13 -5 34 held rotate=14
          - highlight-ring 45 49 24
      - text: Press the top as you breathe in slowly.
        picture:
          - bust-hand-at-ear 42 54 92 face=blow
          - inhaler -12 -5 32 held rotate=14
          - arrow-down 62 12 22
      - text: Hold your breath for ten seconds.
        picture:
          - bust-hand-at-chest 38 56 88 face=neutral
          - timer 80 26 38
      - text: Rinse your mouth and spit.
        picture:
          - bust 50 31 62 face=blow
          - sink-basin 50 70 84
          - drops 50 46 17
          - glass-of-water 14 34 28

  - key: use-eye-drops
    title: Use eye drops
    spoken_text: Time for your eye drops.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [eyedrops, dry eyes, dropper, eye medicine]
    person: grace
    picture:
      - eye-close-up 50 69 60
      - eye-drop-bottle 52 30 56
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Check that the bottle is your eye drops.
        picture:
          - bust 28 66 68 face=look
          - eye-drop-bottle 76 46 66
          - check 50 16 24
      - text: Tilt your head back.
        picture:
          - bust-head-tilted 50 50 100
          - arrow-curved 82 20 28 flip
      - text: Pull your lower eyelid down.
        picture:
          - eye-close-up 46 38 72
          - hand-point 52 75 48
          - arrow-down 84 70 28
      - text: Squeeze the bottle gently above your eye.
        picture:
          - eye-close-up 42 72 54
          - hand-hold 58 19 42
          - eye-drop-bottle -9 11 54 held
      - text: Close your eyes for one minute.
        picture:
          - bust 38 54 92 face=calm
          - timer 81 26 34

  - key: put-in-hearing-aids
    title: Put in hearing aids
    spoken_text: Time to put in your hearing aids.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [hearing, ears, earpiece, hard of hearing]
    person: walter
    picture:
      - ear-with-hearing-aid 56 52 88
      - sound-waves 14 54 26
    steps:
      - text: Take your hearing aids out of the case.
        picture:
          - hearing-aid-case 46 58 82
          - arrow-up 86 22 28
      - text: Turn them on.
        picture:
          - hearing-aid 38 46 84
          - hand-press 76 58 46
      - text: Put the earpiece in your ear.
        picture:
          - ear-close-up 32 50 72
          - hearing-aid 78 46 48
          - arrow-left 48 58 26
      - text: Tuck the hearing aid behind your ear.
        picture:
          - ear-with-hearing-aid 42 52 84
          - hand-press 82 66 34
      - text: Do the same for your other ear.
        picture:
          - ear-with-hearing-aid 50 52 88 flip
          - check 84 82 26

  - key: clean-glasses
    title: Clean your glasses
    spoken_text: Time to clean your glasses.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [eyeglasses, lenses, spectacles, smudges]
    person: priya
    picture:
      - eyeglasses-open 50 42 94
      - hand-flat 74 72 48
      - cloth 0 -8 36 held color=yellow
      - sparkle 22 76 30
    steps:
      - text: Take off your glasses.
        picture:
          - bust-show 36 58 84
          - eyeglasses-open 6 -14 48 held
          - arrow-right 74 24 26
      - text: Spray the lenses, away from your face.
        picture:
          - eyeglasses-open 66 48 62
          - spray-bottle 22 58 58
      - text: Wipe the lenses with a soft cloth.
        picture:
          - eyeglasses-open 50 36 94
          - hand-flat 72 64 50
          - cloth 0 -8 38 held color=yellow
          - arrow-circular 26 76 30
      - text: Put your glasses back on.
        picture:
          - bust 50 50 100
          - eyeglass-frames 0 0 42 held
          - sparkle 84 22 26

  - key: weigh-yourself
    title: Weigh yourself
    spoken_text: Time to weigh yourself.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [scale, weight, pounds, weigh in]
    person: omar
    picture:
      - bathroom-scale-front 50 83 60
      - figure-stand 48 43 84 face=down
    steps:
      - text: Take off your shoes.
        picture:
          - foot-sock 34 36 64 color=green
          - sneaker 62 78 66 color=red
          - arrow-up 80 34 30
      - text: Step on the scale.
        picture:
          - bathroom-scale-front 70 84 54
          - figure-walk 28 52 92
          - arrow-curved 68 54 30
      - text: Stand still.
        picture:
          - bathroom-scale-front 42 83 60
          - figure-stand 40 43 84
          - timer 80 28 34
      - text: Look at the number.
        picture:
          - bust 24 72 56 face=look
          - bathroom-scale 68 36 64
      - text: Write down the number.
        picture:
          - bathroom-scale 24 26 46
          - paper 56 64 66
          - hand-pinch 80 54 36
          - emoji:pencil -5 6 38 held

  - key: stretch
    title: Stretch
    spoken_text: Time to stretch. Stop if anything hurts.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [exercise, warm up, yoga, flexibility]
    person: marcus
    picture:
      - figure-side-bend 48 51 96
    steps:
      - text: Stand with room around you.
        picture:
          - figure-stand 50 50 98
          - arrow-left 16 56 26
          - arrow-right 84 56 26
      - text: Reach both arms up high.
        picture:
          - figure-stretch 50 50 98
          - arrow-up 14 26 28
          - arrow-up 86 26 28
      - text: Lean slowly to one side.
        picture:
          - figure-side-bend 42 51 96
          - arrow-curved 82 28 28
      - text: Lean slowly to the other side.
        picture:
          - figure-side-bend 58 51 96 flip
          - arrow-curved 18 28 28 flip
      - text: Reach gently toward your toes.
        picture:
          - figure-bend 44 46 104
          - arrow-down 84 74 30

  - key: visit-the-doctor
    title: Visit the doctor
    spoken_text: Time to see the doctor.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [appointment, checkup, clinic, physician, medical, Dr]
    person: anna
    picture:
      - bust 66 60 80 partner outfit=doctor
      - bust 23 73 54
      - emoji:stethoscope 22 24 40
    steps:
      - text: Check in at the front desk.
        picture:
          - bust 50 30 56 partner outfit=badge
          - clinic-front-desk 50 54 90
          - emoji:stethoscope 0 0 22 held
      - text: Wait until you hear your name.
        picture:
          - figure-sit 40 48 100
          - timer 78 24 38
      - text: Tell the doctor how you feel.
        picture:
          - bust-hand-at-chest 25 69 62 face=talk
          - bust 76 69 62 partner outfit=doctor
          - speech-bubble 52 21 40
          - emoji:face-with-thermometer 0 0 22 held
      - text: Sit still while the doctor checks you.
        picture:
          - bust 26 66 68
          - bust 74 66 68 partner outfit=doctor
          - stethoscope-on-chest 52 74 64
      - text: Listen to what the doctor says.
        picture:
          - bust-listen 26 69 62
          - bust 77 69 62 partner outfit=doctor face=talk
          - speech-lines 52 21 38 flip

  - key: visit-the-dentist
    title: Visit the dentist
    spoken_text: Time to see the dentist.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [dental, teeth cleaning, checkup, appointment, hygienist]
    person: sam
    picture:
      - figure-in-dental-chair 50 50 98 face=open
      - emoji:tooth 79 24 36
    steps:
      - text: Check in at the front desk.
        picture:
          - bust 50 30 56 partner outfit=badge
          - clinic-front-desk 50 54 90
          - emoji:tooth 0 0 20 held
      - text: Lie back in the dentist's chair.
        picture:
          - figure-in-dental-chair 50 50 98
          - arrow-down 72 40 28
      - text: Open your mouth wide.
        picture:
          - open-mouth 50 50 96
      - text: Keep still while the dentist checks your teeth.
        picture:
          - open-mouth 40 40 76
          - hand-grip 80 72 44 gloves=blue
          - dental-mirror -17 -12 62 held rotate=30
      - text: Raise your hand if you need a break.
        picture:
          - bust-raise-hand 48 50 100 face=neutral

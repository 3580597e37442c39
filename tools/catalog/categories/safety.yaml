name: Safety
position: 80
tile: orange
tasks:
  - key: lock-the-door
    title: Lock the door
    spoken_text: Time to lock the door.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [key, deadbolt, lock up, front door, secure]
    person: omar
    picture:
      - door-lock 36 50 96
      - hand-pinch 80 36 38
      - house-key -10 0 32 held
      - emoji:locked 84 78 30
    steps:
      - text: Close the door.
        picture:
          - door-open 68 50 94
          - figure-reach 33 53 92
          - arrow-left 76 74 26
      - text: Put the key in the lock.
        picture:
          - door-lock 34 50 92
          - hand-pinch 81 37 36
          - house-key -10 0 32 held
          - arrow-left 80 64 28
      - text: Turn the key.
        picture:
          - door-lock 36 50 96
          - hand-pinch 76 36 40
          - house-key -8 0 28 held
          - arrow-circular 82 70 30
      - text: Take the key out.
        picture:
          - door-lock 29 50 80
          - hand-pinch 84 39 30
          - house-key -9 0 28 held
          - arrow-right 76 64 30
      - text: Try the handle to check that it is locked.
        picture:
          - door-lock 38 46 88
          - hand-grip 34 70 46
          - emoji:locked 83 28 30
          - check 83 64 26

  - key: answer-the-door-safely
    title: Answer the door safely
    spoken_text: Check who is there before you open the door.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [doorbell, knock, stranger, visitor, peephole]
    person: mei
    picture:
      - door-with-window 66 50 96
      - bust 0 2 36 held partner
      - bust-think 24 73 54 face=think
      - question 18 26 26
    steps:
      - text: Keep the door locked.
        picture:
          - door 40 50 96
          - emoji:locked 74 58 46
      - text: Look to see who is there.
        picture:
          - door-with-window 68 50 92
          - bust 0 2 35 held partner
          - bust 22 73 54 face=look
          - gaze-line 42 48 24 rotate=-35
      - text: Ask who it is.
        picture:
          - door 76 54 80
          - bust 26 69 62 face=talk
          - speech-bubble 44 20 38
          - question 0 0 22 held
      - text: Call someone you trust if you are not sure.
        picture:
          - door 80 58 64
          - bust-hand-at-ear 34 60 80 face=talk
          - smartphone -3 -4 28 held rotate=12
          - question 80 16 24
      - text: Open the door only for someone you trust.
        picture:
          - door-open 68 50 96
          - figure-wave 62 58 76 flip partner
          - figure-stand 22 55 88
          - check 88 16 22

  - key: call-911
    title: Call 911
    spoken_text: In an emergency, call 911.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [emergency, ambulance, police, fire department, help]
    person: nia
    picture:
      - smartphone-911 30 50 96
      - emoji:ambulance 77 68 42
      - emoji:police-car-light 77 28 32
    steps:
      - text: Go to a safe place.
        picture:
          - emoji:fire 15 76 32
          - figure-walk 50 52 92 face=neutral
          - arrow-right 83 54 28
      - text: Press 911 on the phone.
        picture:
          - smartphone-911 40 50 96
          - hand-press 68 74 48
      - text: Press the green button.
        picture:
          - smartphone-911 40 45 88
          - hand-press 62 81 42 rotate=-20
      - text: Say where you are.
        picture:
          - bust-hand-at-ear 34 60 80 face=open
          - smartphone -3 -4 28 held rotate=12
          - speech-bubble 76 24 46
          - emoji:house 0 -1 27 held
      - text: Say what happened.
        picture:
          - bust-hand-at-ear 34 60 80 face=open
          - smartphone -3 -4 28 held rotate=12
          - speech-bubble 76 24 46
          - emoji:warning 0 -1 26 held
      - text: Stay on the phone until help comes.
        picture:
          - bust-hand-at-ear 30 64 72 face=neutral
          - smartphone -3 -4 26 held rotate=12
          - emoji:ambulance 74 24 48
          - timer 80 76 30

  - key: get-out-in-a-fire
    title: Get out in a fire
    spoken_text: If there is a fire, get out and stay out.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [escape, evacuate, smoke, emergency, exit]
    person: sam
    picture:
      - house-on-fire 33 42 74
      - figure-run 72 60 76 face=neutral
    steps:
      - text: Leave right away when you hear the alarm.
        picture:
          - door-open 78 58 74
          - smoke-alarm 16 16 28
          - sound-waves 38 15 20
          - figure-walk 38 62 72 face=neutral
      - text: Stay low under the smoke.
        picture:
          - smoke-cloud 50 22 92
          - figure-crawl 50 50 98 face=neutral
      - text: If a door feels hot, go another way.
        picture:
          - door 42 50 96
          - hand-flat 42 58 46
          - heat 84 34 28
          - arrow-right 84 74 26
      - text: Go outside to your meeting place.
        picture:
          - house-on-fire 21 34 46
          - emoji:deciduous-tree 79 70 48
          - figure-walk 50 60 76 face=neutral
          - arrow-right 20 80 24
      - text: Call 911.
        picture:
          - smartphone-911 29 50 92
          - emoji:fire-engine 77 58 42
      - text: Stay outside. Do not go back in.
        picture:
          - house-on-fire 60 46 60
          - figure-walk 29 56 50 face=neutral
          - prohibited 50 50 100

  - key: test-the-smoke-alarm
    title: Test the smoke alarm
    spoken_text: Time to test the smoke alarm.
    age: [adult, older_adult]
    setting: home
    synonyms: [smoke detector, fire alarm, battery, beep]
    person: marcus
    picture:
      - smoke-alarm-on-ceiling 50 50 98
      - hand-press 66 68 54 rotate=15
      - sound-waves 88 40 22 rotate=35
    steps:
      - text: Tell everyone at home that you will test the alarm.
        picture:
          - bust 24 69 62 face=talk
          - bust 77 69 62 partner
          - speech-bubble 52 22 44
          - smoke-alarm 0 0 26 held
      - text: Ask for help if you cannot reach the alarm.
        picture:
          - smoke-alarm 50 15 28
          - figure-reach-up 28 62 72 face=talk
          - figure-stand 78 58 80 partner
          - question 13 18 22
      - text: Press and hold the test button.
        picture:
          - smoke-alarm 44 42 80
          - hand-press 64 68 56 rotate=5
      - text: Listen for the loud beep.
        picture:
          - smoke-alarm 24 24 44
          - sound-waves 54 32 26 rotate=25
          - bust-hands-on-ears 66 70 60
      - text: Ask for a new battery if it does not beep.
        picture:
          - smoke-alarm 32 36 60
          - emoji:muted-speaker 80 22 30
          - hand-hold 78 74 40
          - emoji:battery -12 -2 44 held

  - key: check-that-the-stove-is-off
    title: Check that the stove is off
    spoken_text: Time to check that the stove is off.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [oven, burner, knob, gas, turn off]
    person: grace
    picture:
      - stove 68 66 62
      - figure-reach-down 38 54 88 face=down
      - stove-knob-off 78 19 32
    steps:
      - text: Look at the burners. Do not touch them.
        picture:
          - cooktop-four-burners 68 36 60
          - bust 24 72 56 face=look
          - gaze-line 48 66 22 rotate=-35
      - text: Turn every knob to off.
        picture:
          - stove-knob-off 40 42 76
          - hand-pinch 68 54 50
          - arrow-circular 84 18 26
      - text: Move towels and paper away from the stove.
        picture:
          - stove 30 64 60
          - hand-pinch 82 22 34
          - hand-towel 0 16 44 held
          - arrow-right 42 20 28
      - text: Check that the oven is off too.
        picture:
          - stove 40 56 82
          - stove-knob-off 83 24 30
          - check 84 66 26

  - key: get-help-when-lost
    title: Get help when lost
    spoken_text: If you are lost, stop and get help.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [lost, directions, ID card, find my way, wandering]
    person: kai
    picture:
      - street-corner 50 50 98
      - bust-hold-wide 42 60 80 face=sad
      - street-map 0 -2 48 held
      - question 82 18 32
    steps:
      - text: Stop in a safe place, away from traffic.
        picture:
          - street-corner 50 50 98
          - figure-stand 42 56 78 face=neutral
          - wait-signal 82 22 36
      - text: Take a slow breath.
        picture:
          - bust-hands-on-chest 44 52 96 face=blow
          - breath 78 48 34
      - text: Call someone you trust.
        picture:
          - bust-hand-at-ear 34 60 80 face=talk
          - smartphone -3 -4 28 held rotate=12
          - smartphone-call 83 32 56 partner
      - text: Show your ID card to a worker or police officer.
        picture:
          - bust 77 72 56 partner outfit=badge
          - hand-give 20 44 36 flip
          - contact-card -18 -14 54 held flip
      - text: Stay where you are until help comes.
        picture:
          - street-corner 50 50 98
          - figure-stand 36 56 78
          - timer 80 22 36

  - key: cool-a-burn
    title: Cool a burn
    spoken_text: Cool the burn with water right away.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [first aid, scald, burned, hurt, cool water]
    person: ben
    picture:
      - hand-burned 46 68 76
      - faucet-running 49 34 66
      - emoji:fire 84 22 28
    steps:
      - text: Move away from the heat.
        picture:
          - stove 24 72 48
          - heat 24 36 28
          - figure-walk 70 52 92 face=pain
          - arrow-right 48 14 24
      - text: Turn on cool water. Do not use ice.
        picture:
          - faucet-running 38 50 88
          - emoji:ice 76 70 28
          - prohibited 76 70 46
      - text: Hold the burn under the water for twenty minutes.
        picture:
          - hand-burned 42 68 76
          - faucet-running 45 34 66
          - timer 80 24 36
      - text: Show the burn to someone who can help.
        picture:
          - bust 24 70 60 face=pain
          - bust 77 70 60 partner face=neutral
          - speech-bubble 52 23 46
          - hand-burned 0 0 34 held
      - text: Call 911 if the burn is large or deep.
        picture:
          - smartphone-911 32 50 90
          - hand-burned 78 52 42
      - text: Cover the burn loosely with a clean bandage.
        picture:
          - hand-with-gauze 48 60 92
          - arrow-down 56 18 28

  - key: use-a-flashlight-in-a-power-outage
    title: Use a flashlight in a power outage
    spoken_text: If the power goes out, use your flashlight.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [blackout, dark, storm, lights out, electricity]
    person: anna
    picture:
      - dark-room 50 50 100
      - figure-hold 30 53 84
      - flashlight-on 18 0 56 held
    steps:
      - text: Stay still and take a breath.
        picture:
          - dark-room 50 50 100
          - figure-stand 34 52 84 face=blow
          - breath 56 26 20
          - bedside-lamp-off 74 66 44
      - text: Get your flashlight. Do not light candles.
        picture:
          - hand-grip 30 70 52
          - flashlight-off 10 -2 76 held
          - emoji:candle 76 24 30
          - prohibited 76 24 44
      - text: Turn on the flashlight.
        picture:
          - dark-room 50 50 100
          - flashlight-on 50 60 88
          - hand-point 22 33 42 rotate=180
      - text: Shine the light on the floor as you walk.
        picture:
          - dark-room 50 50 100
          - figure-walk-hold 34 52 84 face=down
          - flashlight-on 13 10 48 held rotate=38
      - text: Call someone you trust.
        picture:
          - bust-hand-at-ear 34 60 80 face=talk
          - smartphone -3 -4 28 held rotate=12
          - smartphone-call 83 32 56 partner

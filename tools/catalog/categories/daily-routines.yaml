name: Daily routines
position: 140
tile: pink
synonyms: [dementia]
tasks:
  - key: wake-up
    title: Wake up
    spoken_text: Good morning. Time to wake up.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [get up, morning, alarm, out of bed, rise]
    person: sam
    picture:
      - figure-wake-up 50 52 98 outfit=pajamas face=grin
      - emoji:sun 81 22 34
    steps:
      - text: Turn off the alarm.
        picture:
          - emoji:alarm-clock 40 58 72
          - hand-press 74 42 44 rotate=-20
      - text: Sit up and stretch.
        picture:
          - figure-wake-up 50 50 98 outfit=pajamas face=open
          - arrow-up 78 34 28
      - text: Put your feet on the floor.
        picture:
          - figure-sit-on-bed 50 48 98 outfit=pajamas
          - arrow-down 82 42 26
      - text: Stand up slowly.
        picture:
          - bed-unmade 34 72 64
          - figure-stand 70 52 92 outfit=pajamas
          - arrow-up 40 28 28

  - key: go-to-bed
    title: Go to bed
    spoken_text: Time to go to bed. Good night.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [sleep, bedtime, night, lights out, tired]
    person: mei
    picture:
      - window-at-night 72 24 44
      - figure-in-bed 50 60 94 face=calm outfit=pajamas
    steps:
      - text: Put on your pajamas.
        picture:
          - bust-pull-on-shirt 44 54 92 outfit=pajamas
          - window-at-night 84 18 30
      - text: Use the toilet.
        picture:
          - emoji:toilet 70 64 62
          - figure-walk 26 52 90 outfit=pajamas
      - text: Brush your teeth.
        picture:
          - bust-hand-at-mouth 46 50 100 face=grin outfit=pajamas
          - toothbrush -12 0 46 held
      - text: Get into bed.
        picture:
          - figure-sit-on-bed 50 50 98 outfit=pajamas
          - arrow-curved 20 28 26 flip
      - text: Turn off the lamp.
        picture:
          - dark-room 50 50 100
          - bedside-lamp-off 40 50 78
          - hand-pinch 72 62 42
      - text: Lie down to sleep.
        picture:
          - figure-in-bed 50 58 98 face=calm outfit=pajamas
          - emoji:zzz 52 22 30

  - key: check-todays-date
    title: Check today's date
    spoken_text: Time to check what day it is.
    age: [adult, older_adult]
    setting: home
    synonyms: [calendar, day, month, orientation, memory]
    person: walter
    picture:
      - calendar-day-page 70 36 64
      - bust-point 30 68 64 face=look
    steps:
      - text: Look at the date on your clock or phone.
        picture:
          - day-clock 62 30 72
          - bust 24 73 54 face=look
          - gaze-line 52 66 22 rotate=-40
      - text: Find today on the calendar.
        picture:
          - wall-calendar 44 44 84
          - hand-press 70 74 46
      - text: Say the day and the date.
        picture:
          - bust 32 62 76 face=talk
          - speech-bubble 74 26 50
          - calendar-day-page 0 0 30 held
      - text: Look at what is planned for today.
        picture:
          - checklist 72 44 64
          - calendar-day-page 24 20 34
          - bust 24 72 56 face=look

  - key: open-the-curtains
    title: Open the curtains
    spoken_text: Time to open the curtains.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [drapes, blinds, daylight, window, morning]
    person: nia
    picture:
      - curtains-open 62 40 74
      - figure-reach 28 56 86
    steps:
      - text: Go to the window.
        picture:
          - curtains-closed 70 38 58
          - figure-walk 24 54 88
          - arrow-right 62 82 26
      - text: Pull one curtain to the side.
        picture:
          - curtains-half-open 52 44 86
          - hand-grip 26 62 34
          - arrow-left 50 89 26
      - text: Pull the other curtain to the side.
        picture:
          - curtains-open 48 44 86
          - hand-grip 74 62 34
          - arrow-right 50 89 26

  - key: check-the-weather
    title: Check the weather
    spoken_text: Time to check the weather.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [forecast, rain, temperature, sunny, what to wear]
    person: leo
    picture:
      - window-with-weather 66 36 66
      - bust-think 26 70 60 face=look
    steps:
      - text: Look out the window.
        picture:
          - window-with-weather 68 36 60
          - figure-stand 20 54 88 face=look
          - gaze-line 38 24 16
      - text: Check the forecast.
        picture:
          - hand-hold 72 64 52
          - smartphone-weather -20 -12 92 held
      - text: Choose clothes for the weather.
        picture:
          - emoji:sun 26 22 36
          - shirt 26 68 48 color=red
          - emoji:cloud-with-rain 74 22 36
          - coat 74 68 50
      - text: Take an umbrella if it will rain.
        picture:
          - figure-hold 32 54 88 outfit=coat
          - emoji:closed-umbrella 10 10 44 held
          - emoji:cloud-with-rain 76 24 42

  - key: charge-phone
    title: Charge your phone
    spoken_text: Time to charge your phone.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [battery, charger, plug in, cable, tablet]
    person: emma
    picture:
      - smartphone-plugged-in 50 50 98
    steps:
      - text: Get your charger with dry hands.
        picture:
          - phone-charger 38 50 76
          - hand-hold 75 52 40
      - text: Plug the charger into the wall.
        picture:
          - power-outlet 22 46 70
          - phone-charger 66 48 60
          - arrow-left 58 14 26
      - text: Plug the cable into your phone.
        picture:
          - smartphone-low-battery 44 34 64
          - charger-connector 44 82 32
          - arrow-up 74 76 28
      - text: Check that the phone is charging.
        picture:
          - smartphone-charging 42 50 94
          - check 83 26 28

  - key: get-the-mail
    title: Get the mail
    spoken_text: Time to get the mail.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [mailbox, letters, post, delivery, envelopes]
    person: omar
    picture:
      - curbside-mailbox-open 70 66 60
      - figure-hold 24 52 94
      - envelope 6 -6 24 held rotate=-15
    steps:
      - text: Walk to the mailbox. Watch for cars.
        picture:
          - curbside-mailbox 74 72 50
          - figure-walk 26 54 88
          - passenger-car 76 22 38 color=red flip
      - text: Open the mailbox.
        picture:
          - curbside-mailbox 58 54 82
          - hand-pinch 21 32 40 flip
          - arrow-down 14 64 26
      - text: Take out the mail.
        picture:
          - curbside-mailbox-open 64 56 70
          - hand-give 22 56 40 flip
          - envelope -10 -4 34 held
          - arrow-left 26 22 28
      - text: Close the mailbox.
        picture:
          - curbside-mailbox 56 50 86
          - hand-flat 32 66 40
          - arrow-up 12 40 24
      - text: Bring the mail inside.
        picture:
          - door-open 76 54 82
          - figure-walk-hold 30 54 88
          - envelope 8 -3 26 held

  - key: put-keys-in-their-place
    title: Put keys in their place
    spoken_text: Time to put your keys in their place.
    age: [adult, older_adult]
    setting: home
    synonyms: [key hook, lost keys, come home, memory, hang up]
    person: grace
    picture:
      - key-hook 50 26 90
      - key-bunch 51 66 62
    steps:
      - text: Take out your keys.
        picture:
          - emoji:handbag 32 70 56
          - hand-pinch 78 16 40
          - key-bunch 0 20 50 held
          - arrow-up 26 22 26
      - text: Go to the key hook.
        picture:
          - key-hook 74 30 48
          - figure-walk-hold 30 54 88
          - key-bunch 3 10 28 held
          - arrow-right 76 66 26
      - text: Hang your keys on the hook.
        picture:
          - key-hook 42 26 78
          - key-bunch 43 62 56
          - hand-pinch 72 46 46

  - key: get-ready-to-go-out
    title: Get ready to go out
    spoken_text: Time to get ready to go out.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [leave home, outing, keys, wallet, appointment]
    person: anna
    picture:
      - door-open 74 52 88
      - figure-walk-hold 32 53 92 outfit=coat
      - emoji:handbag 2 11 28 held
    steps:
      - text: Use the toilet.
        picture:
          - emoji:toilet 70 64 62
          - figure-walk 26 52 90
      - text: Put on your shoes.
        picture:
          - foot-shoe 48 52 88
          - arrow-down 82 24 28
      - text: Put on a coat if it is cold.
        picture:
          - bust 44 52 96 outfit=coat
          - emoji:snowflake 84 20 28
      - text: Take your phone, keys, and wallet.
        picture:
          - smartphone 22 38 64
          - key-bunch 72 28 50
          - pocket-wallet 62 76 48
      - text: Lock the door behind you.
        picture:
          - door-lock 36 50 96
          - hand-pinch 80 36 38
          - house-key -10 0 32 held
          - arrow-circular 83 72 28

  - key: look-at-family-photos
    title: Look at family photos
    spoken_text: Time to look at your family photos.
    age: [adult, older_adult]
    setting: home
    synonyms: [album, memories, pictures, reminisce, relatives]
    person: grace
    picture:
      - bust-show 32 62 76
      - family-photo 12 -22 54 held rotate=6
    steps:
      - text: Get your photo album.
        picture:
          - hand-hold 76 60 46
          - photo-album -26 -8 80 held
      - text: Open the album.
        picture:
          - bust-hold-wide 50 50 100 face=down
          - photo-album-open 0 -1 60 held
      - text: Look at each photo.
        picture:
          - photo-album-open 50 40 96
          - hand-press 48 74 46
      - text: Talk about a photo that you like.
        picture:
          - bust 30 64 72 face=talk
          - speech-bubble 72 28 54
          - family-photo 0 0 38 held

  - key: put-on-alert-pendant
    title: Put on your alert pendant
    spoken_text: Time to put on your alert pendant.
    age: [older_adult]
    setting: home
    synonyms: [medical alert, help button, fall alarm, necklace, emergency]
    person: walter
    picture:
      - bust 50 50 100
      - alert-pendant-worn 50 50 100
    steps:
      - text: Pick up your pendant.
        picture:
          - hand-pinch 70 18 46
          - alert-pendant -8 34 82 held
      - text: Put the cord over your head.
        picture:
          - bust-hands-on-head 46 54 92
          - alert-pendant-worn 46 54 92
          - arrow-down 89 70 22
      - text: Keep the button outside your shirt.
        picture:
          - bust-thumbs-up 46 52 96
          - alert-pendant-worn 46 52 96
          - highlight-ring 46 84 30
      - text: Press the button if you ever need help.
        picture:
          - alert-pendant 40 44 86
          - hand-press 62 78 42 rotate=-15

  - key: use-walker
    title: Use your walker
    spoken_text: Use your walker when you walk.
    age: [older_adult]
    setting: home
    synonyms: [walking frame, rollator, mobility, balance, fall prevention]
    person: grace
    picture:
      - figure-with-walker 50 50 98
    steps:
      - text: Put the walker in front of you.
        picture:
          - figure-sit 34 52 94
          - walker 74 71 54
      - text: Push up from the chair to stand.
        picture:
          - figure-sit 34 52 94
          - walker 74 71 54
          - arrow-up 60 24 34
      - text: Hold both handles.
        picture:
          - walker 52 58 82
          - hand-hold 54 22 28 flip
          - hand-hold 32 30 30 flip
      - text: Move the walker a little way forward.
        picture:
          - figure-with-walker 42 52 94
          - arrow-right 84 50 26
      - text: Step toward the walker slowly.
        picture:
          - figure-with-walker 56 50 96
          - highlight-ring 42 84 30
          - arrow-right 14 82 22

  - key: take-an-afternoon-rest
    title: Take an afternoon rest
    spoken_text: Time for an afternoon rest.
    age: [adult, older_adult]
    setting: home
    synonyms: [nap, lie down, relax, tired, quiet time]
    person: walter
    picture:
      - figure-rest-on-couch 50 58 98 face=calm
      - emoji:sun 82 17 28
      - emoji:zzz 40 20 26
    steps:
      - text: Set an alarm for the end of your rest.
        picture:
          - emoji:alarm-clock 42 46 78
          - hand-press 72 72 46
      - text: Take off your shoes.
        picture:
          - foot-sock 32 40 62
          - sneaker 72 76 50 color=red
          - arrow-up 76 34 28
      - text: Lie down with a blanket.
        picture:
          - figure-rest-on-couch 50 56 98 face=calm
          - arrow-down 62 18 26
      - text: Sit up slowly when the alarm rings.
        picture:
          - couch 46 68 80 color=teal
          - figure-seated 52 54 88
          - emoji:alarm-clock 82 20 32

  - key: turn-on-the-night-light
    title: Turn on the night light
    spoken_text: Time to turn on the night light.
    age: [child, older_adult]
    setting: home
    synonyms: [nightlight, lamp, dark, bedtime, fall prevention]
    person: zoe
    picture:
      - dark-room 50 50 100
      - night-light-on 50 50 86
    steps:
      - text: Go to the night light.
        picture:
          - night-light-off 78 58 60
          - figure-walk 26 54 88 outfit=pajamas
          - arrow-right 54 74 20
      - text: Press the switch.
        picture:
          - night-light-on 40 48 92
          - hand-press 60 73 46
      - text: Clear the path from your bed to the door.
        picture:
          - bed 74 36 48
          - figure-bend 36 52 92
          - sneaker 8 6 30 held color=red
          - arrow-up 84 76 24
      - text: Turn off the ceiling light.
        picture:
          - light-switch 38 48 84
          - hand-press 60 66 48
          - arrow-down 84 26 28

  - key: read-the-message-board
    title: Read the message board
    spoken_text: Time to look at your message board.
    age: [adult, older_adult]
    setting: home
    synonyms: [notes, reminders, whiteboard, bulletin board, memory]
    person: marcus
    picture:
      - message-board 62 34 74
      - bust-point 28 71 58 face=look
    steps:
      - text: Go to the message board.
        picture:
          - message-board 70 32 56
          - figure-walk 24 54 88
          - arrow-right 64 76 26
      - text: Look at each note.
        picture:
          - message-board 48 42 90
          - hand-press 50 74 44
      - text: Check what is happening today.
        picture:
          - message-board 40 36 76
          - calendar-day-page 76 74 46
      - text: Ask someone if a note is not clear.
        picture:
          - bust 24 71 58 face=talk
          - bust 77 71 58 partner
          - message-board 64 22 44
          - question 26 22 26

  - key: have-a-snack
    title: Have a snack
    spoken_text: Time for a snack.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [eat, hungry, fruit, apple, treat]
    person: leo
    picture:
      - bust-eat 46 50 100 face=open
      - emoji:green-apple -4 -8 30 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Choose a snack.
        picture:
          - emoji:red-apple 20 30 36
          - emoji:banana 52 26 36
          - emoji:pretzel 82 30 32
          - hand-point 56 72 50
      - text: Sit down at the table.
        picture:
          - figure-sit-at-table 50 50 100
          - emoji:red-apple 0 -10 24 held
      - text: Take small bites and chew well.
        picture:
          - bust-eat 46 50 100 face=open
          - emoji:cookie -9 -7 22 held
      - text: Wipe the table when you finish.
        picture:
          - table-top 50 50 98
          - hand-flat 52 56 42
          - cloth 0 -2 38 held
          - arrow-both 50 14 40

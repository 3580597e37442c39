# Pictures for the app's empty states, written to assets/illustrations/<name>.png.

rest:
  person: sam
  picture:
    - emoji:couch-and-lamp 50 50 100

finished:
  person: nia
  picture:
    - bust-thumbs-up 46 52 96
    - sparkle 86 24 22

people:
  person: priya
  picture:
    - bust 72 54 76 partner
    - bust 32 51 82

list:
  person: sam
  picture:
    - checklist 48 50 92
    - emoji:pencil 78 68 40

search:
  person: sam
  picture:
    - paper 42 48 86
    - emoji:magnifying-glass-tilted-left 64 62 62

history:
  person: sam
  picture:
    - wall-calendar 44 44 82
    - wall-clock 74 74 46 color=green

reports:
  person: sam
  picture:
    - bar-chart 48 52 92
    - check 84 18 26

messages:
  person: sam
  picture:
    - speech-lines 36 34 64
    - speech-bubble 68 70 56 flip
    - emoji:green-heart 0 0 26 held

resources:
  person: sam
  picture:
    - folder 44 46 82 color=yellow
    - emoji:books 74 72 48

mail:
  person: sam
  picture:
    - envelope 48 54 92
    - check 82 28 30

phone:
  person: sam
  picture:
    - smartphone 50 50 98
    - check 0 0 32 held

bell:
  person: sam
  picture:
    - emoji:bell 50 50 78
    - sound-waves 88 34 22 rotate=-20
    - sound-waves 12 34 22 rotate=20 flip

camera:
  person: sam
  picture:
    - emoji:camera 48 46 92
    - sparkle 85 15 24

offline:
  person: sam
  picture:
    - cloud-offline 50 50 98

error:
  person: sam
  picture:
    - paper 44 48 88
    - emoji:warning 70 70 52

myself:
  person: sam
  picture:
    - bust-hand-at-chest 50 50 100

support:
  person: mei
  picture:
    - bust 74 56 68 partner
    - bust-hold 35 51 78
    - checklist 0 -1 30 held

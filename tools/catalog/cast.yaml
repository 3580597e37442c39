# The people in the pictures. A task selects one with `person:`.
# `skin`, `hair`, `shirt` and `pants` are names in palette.yaml.
# `hair_style` selects sprites/parts/hair-<style>-front.svg and -back.svg.
# `partner` is drawn by layers that have the `partner` option.

# Children
leo:
  skin: tan
  hair_style: fringe
  hair: brown
  shirt: red
  pants: denim
  partner: grace
zoe:
  skin: dark
  hair_style: puffs
  hair: black
  shirt: pink
  pants: denim
  partner: omar

# Teenagers
kai:
  skin: beige
  hair_style: fringe
  hair: black
  shirt: green
  pants: navy
  partner: nia
emma:
  skin: fair
  hair_style: ponytail
  hair: auburn
  shirt: teal
  pants: navy
  partner: marcus

# Adults
sam:
  skin: tan
  hair_style: short
  hair: black
  shirt: purple
  pants: denim
  partner: nia
marcus:
  skin: dark
  hair_style: cropped
  hair: black
  shirt: orange
  pants: denim
  partner: mei
omar:
  skin: olive
  hair_style: beard
  hair: brown
  shirt: blue
  pants: charcoal
  partner: anna
ben:
  skin: fair
  hair_style: short
  hair: blond
  shirt: green
  pants: denim
  partner: priya
nia:
  skin: brown
  hair_style: curly
  hair: black
  shirt: yellow
  pants: navy
  partner: ben
priya:
  skin: olive
  hair_style: long
  hair: black
  shirt: pink
  pants: navy
  partner: ben
mei:
  skin: beige
  hair_style: bob
  hair: black
  shirt: teal
  pants: charcoal
  partner: marcus
anna:
  skin: fair
  hair_style: long
  hair: blond
  shirt: red
  pants: denim
  partner: omar

# Older adults
grace:
  skin: brown
  hair_style: bun
  hair: silver
  shirt: purple
  pants: charcoal
  partner: marcus
walter:
  skin: fair
  hair_style: balding
  hair: silver
  shirt: blue
  pants: charcoal
  partner: nia

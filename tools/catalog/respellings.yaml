# Words that flite mispronounces, with a spelling that it reads correctly.
# Check a word with: flite -voice rms -ps -t "Read the label." -o none
Read: Reed
read: reed
ID: I D
PE: P E
Record: Ree cord
produce: pro doose
'911': nine one one
Close: Cloze
object: obbject

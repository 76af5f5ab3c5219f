// Written like the food words.
export const OTHER_WORDS = {
  household: `advil air-freshener aluminium aluminum andrex antacid antihistamine antiperspirant ariel
    aspirin baby-oil baby-powder baking-paper balm band-aid bandage bath-salt battery bin-bag bleach
    body-butter body-wash broom brush bubble-bath bulb calpol candle cat-food cat-treat cetirizine
    charcoal cif cleaner cleanser cling-film cling-wrap clorox cloth coffee-filter colgate
    conditioner cotton-ball cotton-bud cotton-pad cotton-wool cough-drop cough-syrup deodorant
    descaler detergent dettol diaper dish dishwasher dishwasher-salt disinfectant dog-biscuit
    dog-food dog-treat domestos dryer-sheet duster eye-drop fabric face-cream face-wash fairy febreze
    firelighter fish-food flannel floss foil freezer-bag garbage gel glove glue greaseproof hairspray
    hand-cream hand-wash ibuprofen kibble kitchen-roll kleenex laundry laundry-powder lenor lightbulb
    lighter liner lint-roller listerine litter loo-roll lotion lozenge lysol mascara matches medicine
    moisturiser moisturizer mop mouthwash multivitamin napkin nappy nappy-cream diaper-cream nurofen
    ointment painkiller pampers paper paracetamol parchment persil pet-food plaster plastic-wrap
    polish poo-bag poop-bag pull-up q-tip razor refuse-sack remover repellent rinse-aid sandwich-bag
    sanitary sanitiser sanitizer saran-wrap scourer sellotape serviette shampoo shaving shaving-cream
    soap soap-powder softener sponge spray straw sudocrem sun-cream sunblock sunscreen
    swiffer talc tampon tape tide tissue toilet toilet-roll toothbrush toothpaste toothpick towel
    trash tylenol vaseline vitamin washing washing-powder washing-up windex wipe ziploc ziplock`,
  // Things whose names hold the name of a food or a household item.
  other: `birthday-card book card flower gift gift-wrap hot-water-bottle magazine newspaper present
    printer-paper stamp toy wrapping-paper bird-seed compost lunchbox`,
};

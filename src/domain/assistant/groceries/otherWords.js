// Written like the food words.
export const OTHER_WORDS = {
  household: `advil after-sun aftershave air-freshener aluminium aluminum andrex antacid
    antihistamine antiperspirant antiseptic antiseptic-cream ariel aspirin baby-oil baby-powder
    baking-paper balm band-aid bandage barrier-cream bath-salt battery beeswax-wrap benadryl bin-bag
    bleach body-butter body-wash bounty broom brush bubble-bath bubble-wrap calgon calpol candle
    cascade cat-biscuit cat-food cat-treat cetirizine charcoal charmin cif claritin cleaner cleanser
    cling-film cling-wrap clorox cloth coffee-filter colgate comb comfort conditioner contact-lens
    cotton-ball cotton-bud cotton-pad cotton-swab cotton-wool cough-drop cough-syrup cutlery dawn
    deodorant descaler detergent dettol diaper diaper-cream dish dishwasher dishwasher-salt
    disinfectant dog-biscuit dog-food dog-treat domestos downy drain dryer-sheet duracell duster
    epsom-salt essential-oil eye-cream eye-drop eyeliner fabric face-cream face-mask face-wash fairy
    febreze firelighter fish-food flannel flash floss foil foot-cream freezer-bag garbage gaviscon
    gel glove glue greaseproof hairspray hand-cream hand-wash harpic huggies ibuprofen imodium
    inhaler kibble kitchen-roll kleenex laundry laundry-powder lemsip lenor lightbulb lighter liner
    lint-roller lipstick listerine litter loo-roll lotion lozenge lysol makeup mascara matches
    medicine moisturiser moisturizer mop motrin mouthwash mr-muscle multivitamin nail-file napkin
    nappy nappy-cream night-cream nightlight nivea nurofen nyquil ointment oxiclean painkiller
    pampers paper paracetamol parchment persil pet-food piriton plaster plastic-wrap polish poo-bag
    poop-bag pull-up q-tip razor refuse-sack remover repellent rinse-aid sandwich-bag sanitary
    sanitiser sanitizer saran-wrap scourer scrub sellotape sensodyne serum serviette shampoo shaving
    shaving-cream shaving-foam soap soap-powder soda-crystal softener sponge spray straw strepsils
    sudocrem sun-cream sunblock sunscreen supplement swiffer talc tampax tampon tape tea-light
    thermometer tide tissue toilet toilet-roll toothbrush toothpaste toothpick towel trash tums
    tupperware tylenol unblocker vanish vaseline viakal vitamin washing washing-powder washing-up
    weed-killer windex wipe ziploc ziplock zoflora`,
  // Things whose names hold the name of a food or a household item.
  other: `bird-seed birthday-card book card compost flower gift gift-wrap hot-water-bottle lunchbox
    magazine newspaper present printer-paper stamp toy water-bottle wrapping-paper`,
};

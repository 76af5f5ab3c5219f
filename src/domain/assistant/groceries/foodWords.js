// Items are separated by spaces, and a hyphen joins the words of one item. Plurals, accents,
// doubled consonants and closed-up spellings ("cornflakes") need no entry of their own.
export const FOOD_WORDS = {
  produce: `apple apricot artichoke arugula asparagus aubergine avocado avo banana basil beansprout
    beet beetroot berry blackberry blackcurrant blueberry bok-choy braeburn bramley broad-bean
    broccoli broccolini brussel butternut cabbage cantaloupe capsicum carrot cassava cauliflower
    cauli cavolo-nero celeriac celery chard cherry chicory chilli chile chive cilantro clementine
    coconut coleslaw collard coriander corn cob courgette cranberry cremini cress cucumber daikon
    damson dill easy-peeler eggplant endive escarole fennel fig fine-bean french-bean fruit galangal
    garlic garlic-clove ginger gooseberry granny-smith grape grapefruit green-bean greens guacamole
    guava habanero herb honeycrisp honeydew iceberg jalapeno jersey-royal jicama kale king-edward
    kiwi kohlrabi kumquat leek lemon lemongrass lettuce lime little-gem lychee mandarin mangetout
    mango maris-piper marrow melon microgreen mint mushroom nectarine okra onion orange pak-choi
    papaya parsley parsnip passionfruit peach pear pepper persimmon pineapple pink-lady plantain
    plum poblano pomegranate pomegranate-seed pomelo portobello potato pumpkin quince radicchio
    radish raspberry redcurrant rhubarb rocket romaine rosemary runner-bean russet rutabaga sage
    salad samphire satsuma scallion scotch-bonnet shallot shiitake slaw snap-pea snow-pea spinach
    spring-mix sprout spud squash strawberry string-bean sugar-snap swede sweetcorn tangerine
    tarragon tempeh tenderstem thyme tofu tomatillo tomato turnip veg vegetable veggie watercress
    watermelon yam yukon-gold zucchini`,
  dairy: `actimel asiago babybel brie burrata butter buttermilk camembert cheddar cheese cheesestring
    clotted colby comte cream creamer creme-fraiche custard dairylea edam egg emmental feta fontina
    fromage-frais frube ghee gorgonzola gouda grana-padano gruyere half-and-half half-half halloumi
    havarti houmous hummus kefir labneh leicester lard lurpak manchego margarine marge mascarpone
    milk monterey-jack mousse mozzarella muenster paneer parmesan parmigiano pecorino pepper-jack
    petits-filous philadelphia provolone quark queso ricotta roquefort semi-skimmed skyr stilton
    trifle tzatziki wensleydale yakult yoghurt yogurt yog`,
  bakery: `bagel baguette bap barm biscotti bloomer bread breadstick brioche brownie bun cake challah
    chapati cheesecake ciabatta cinnamon-roll cinnamon-swirl cornbread croissant crumpet cupcake
    danish donut doughnut eclair farl flapjack flatbread focaccia gingerbread hovis loaf macaron
    muffin naan pain-au-chocolat pain-au-raisin pancake panettone panini pastry pasty pie pikelet
    pitta pita pizza-base pizza-dough pumpernickel quiche roti sausage-roll scone sourdough strudel
    swiss-roll tart teacake tiger-bread toast tortilla turnover warburtons wholemeal wrap`,
  meat: `bacon banger bass beef black-pudding bologna bratwurst bream brisket burger calamari catfish
    charcuterie chicken chipolata chop chorizo chuck clam cod cold-cut crab cutlet drumstick duck
    escalope fish fishcake frankfurter gammon goose guanciale haddock haggis hake halibut ham
    hamburger hotdog kebab kidney kielbasa kipper lamb lardon liver lobster loin mackerel meat
    meatball mince monkfish mortadella mussel mutton oxtail oyster pancetta pastrami pate pepperoni
    pigs-in-blankets plaice pollock pork pork-pie prawn prosciutto rabbit rasher rib ribeye rump
    salami salmon sausage scallop scotch-egg seabass seafood shrimp sirloin snapper sole squid steak
    swordfish tenderloin thigh tilapia trout turkey veal venison wing`,
  pantry: `agave allspice almond almond-butter anchovy apple-butter applesauce arborio arrowroot
    baked-bean baking-powder baking-soda balsamic barley basmati bay-leaf bean bicarb bicarbonate
    bicarbonate-of-soda biscoff biscuit bisto black-pepper bouillon bovril bran bread-crumb broth
    buckwheat bulgur cacao cake-mix candy canola caper caraway cardamom cashew cashew-butter cayenne
    cereal cheerio cheeto cheez-it chia chick-pea chilli-flake chip chocolate chocolate-button choc
    chopped-tomato chutney cinnamon clove cocoa coconut-cream coconut-milk coco-pop condensed-milk
    cookie cornflake cornflour cornmeal corned-beef cornstarch couscous cracker cream-of-tartar
    crisp crispbread crouton crushed-tomato cumin currant curry dal date desiccated-coconut
    diced-tomato digestive dijon dip dorito dressing easter-egg evaporated-milk extract essence
    farfalle farro fettuccine flaxseed flour food-colouring food-coloring frosting fruit-snack fudge
    fusilli garam-masala garbanzo gelatin gelatine gherkin gnocchi goldfish granola gravy grits gum
    gummy haribo harissa hazelnut hobnob hoisin honey horseradish hula-hoop ice-cream-cone icing
    jaffa-cake jam jello jelly jerky ketchup kimchi kitkat lasagne lasagna lemon-curd lemon-juice
    lentil lime-juice linguine liquorice macadamia macaroni mac-and-cheese mac-n-cheese maltesers
    marinade marinara marmalade marmite marshmallow marzipan mayo mayonnaise meringue millet
    mincemeat mirin miso mixed-herb molasses muesli mustard nacho noodle nori nut nut-butter nutella
    nutmeg oat oatcake oatmeal oil olive oregano oreo orzo oxo panko paprika passata pasta paste
    peanut peanut-butter pearl-barley pecan penne peppercorn pepper-flake pesto piccalilli pickle
    pine-nut pistachio polenta pop-tart popcorn poppadom porridge preserve pretzel pringles prune
    pudding puree quavers quinoa raisin ramen ranch ravioli relish rice rice-cake rice-krispies
    rich-tea rigatoni risotto saffron salad-cream salsa salt salt-and-pepper saltine sardine sauce
    sauerkraut seasoning seaweed seed semolina sesame shortbread shortening shredded-wheat shreddies
    snack soup soy spaghetti spam special-k spice split-pea sprinkle sriracha star-anise stevia
    stock stuffing suet sugar sultana sumac sundried-tomato sweetener syrup tabasco taco tagliatelle
    tahini tamari tapioca teriyaki toffee tortellini treacle tuna turmeric udon vanilla vermicelli
    vinaigrette vinegar wafer walnut wasabi weetabix white-pepper worcestershire wotsits yeast
    cooking-spray oil-spray baby-food formula cereal-bar protein-bar energy-bar breakfast-bar`,
  frozen: `ben-and-jerry birds-eye calippo choc-ice cool-whip cornetto dumpling edamame eggo filo
    fish-and-chips fish-finger fish-stick fries french-fry gelato goujon gyoza haagen-dazs
    hash-brown hot-pocket ice ice-cream ice-cube ice-lolly ice-pop lolly magnum nugget onion-ring
    oven-chip pea petits-pois phyllo pierogi pizza popsicle potato-wedge puff-pastry quorn ready-meal
    scampi sherbet shortcrust-pastry sorbet spring-roll egg-roll tater-tot tv-dinner viennetta waffle
    yorkshire-pudding`,
  drinks: `7up ale americano amaretto aperol baileys beer bitters bourbon brandy cabernet cappuccino
    capri-sun cava chai chamomile champagne chardonnay cider coca-cola coffee coffee-bean coke cola
    cold-brew cordial decaf dr-pepper drink drinking-chocolate earl-grey eggnog espresso evian fanta
    fruit-shoot gatorade gin guinness horlicks hot-chocolate hot-cocoa ipa irn-bru juice kombucha
    la-croix lager latte lemonade liqueur lucozade malbec matcha merlot milkshake mountain-dew
    nescafe nespresso oj ovaltine pellegrino pepsi perrier pg-tips pimms pinot port prosecco
    red-bull ribena rioja robinsons rooibos rose rum sake sauvignon scotch seltzer sherry shiraz
    smoothie soda sprite stout tea teabag tequila tonic vermouth vimto vodka water whiskey whisky
    wine k-cup orange-squash blackcurrant-squash lemon-squash fruit-squash apple-squash`,
};

/** These name an item only where nothing else does: "rolls", but "toilet paper rolls". */
export const WEAK_WORDS = {
  produce: 'leaf floret',
  dairy: 'spread swiss dairy',
  bakery: 'roll rye',
  meat: 'fillet filet breast joint leg shoulder patty roast deli',
  pantry: 'sweet treat flake',
  frozen: 'wedge',
  drinks: 'pop fizz',
  household: 'bag tablet pod capsule liquid pad filter cup plate',
};

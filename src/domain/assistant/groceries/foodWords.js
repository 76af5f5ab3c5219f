// Items are separated by spaces, and a hyphen joins the words of one item. Plurals, accents,
// doubled consonants and closed-up spellings ("cornflakes") need no entry of their own.
export const FOOD_WORDS = {
  produce: `apple apricot artichoke arugula asparagus aubergine avo avocado banana basil beansprout
    beefsteak beet beetroot berry blackberry blackcurrant blueberry bok-choy braeburn bramley
    broad-bean broccoli broccolini brocolli brussel butternut cabbage cantaloupe capsicum carrot
    cassava cauli cauliflower cavolo-nero celeriac celery chard cherry chicory chile chili chilli
    chive cilantro clementine cob coconut coleslaw collard coriander corn cos courgette cranberry
    cremini cress crudite cucumber cutie daikon damson dill easy-peeler eggplant endive escarole
    fennel fig fine-bean french-bean fruit galangal garlic garlic-clove gem ginger gooseberry
    granny-smith grape grapefruit green-bean greens guacamole guava habanero herb honeycrisp
    honeydew iceberg jalapeno jersey-royal jicama kabocha kale king-edward kiwi kohlrabi kumquat
    leek lemon lemongrass lettuce lime little-gem lychee mandarin mangetout mango maris-piper marrow
    medjool melon microgreen mint mooli mushroom nashi nectarine ogen okra onion orange pak-choi
    papaya parsley parsnip passionfruit pawpaw pea-shoot peach pear peppers persimmon pineapple
    pink-lady plantain plum poblano pomegranate pomegranate-seed pomelo portobello potato pumpkin
    quince radicchio radish raspberry redcurrant rhubarb rocket romaine romanesco rosemary
    runner-bean russet rutabaga sage salad samphire satsuma savoy scallion scotch-bonnet shallot
    shiitake slaw snap-pea snow-pea sorrel spinach spring-mix sprout spud squash stir-fry strawberry
    string-bean sugar-snap swede sweet-potato sweetcorn tangerine taro tarragon tempeh tenderstem
    thyme tofu tomatillo tomato toms turnip veg vegetable veggie watercress watermelon yam yuca
    yukon-gold zucchini`,
  dairy: `actimel activia alpro anchor asiago babybel boursin brie burrata butter buttermilk
    camembert cathedral-city cheddar cheese cheesestring chobani clotted colby comte cookie-dough
    cotija cravendale cream creamer creme-fraiche custard dairylea danone edam egg elmlea emmental
    feta flora fontina fromage-frais frube ghee go-gurt gorgonzola gouda grana-padano gruyere
    half-and-half half-half halloumi havarti houmous hummus kefir kerrygold labneh lard laughing-cow
    leicester lurpak manchego margarine marge mascarpone milk monterey-jack mousse mozzarella
    muenster muller oatly olive-spread paneer parmesan parmigiano pecorino pepper-jack petits-filous
    philadelphia philly provolone quark queso reblochon ricotta roquefort semi-skimmed skyr stilton
    taleggio trifle tzatziki velveeta wensleydale whipping yakult yog yoghurt yogurt yoplait`,
  bakery: `bagel bagel-thin baguette bakewell bap barm battenberg biscotti bloomer boule bread
    brioche brownie bun cake challah chapati cheesecake ciabatta cinnamon-roll cinnamon-swirl
    cobbler cornbread croissant crumpet cupcake danish donut doughnut eclair farl flapjack flatbread
    focaccia french-stick gateau gingerbread hoagie hovis kingsmill lavash loaf macaron madeleine
    muffin naan pain-au-chocolat pain-au-raisin pancake panettone panini paratha pastry pasty pie
    pikelet pita pitta pizza-base pizza-dough pumpernickel quiche roti sandwich-thin sausage-roll
    scone soreen sourdough stollen strudel swiss-roll tart teacake tiger-bread toast toastie
    tortilla turnover victoria-sponge viennoiserie warburtons wholemeal wrap`,
  meat: `andouille bacon banger basa bass beef black-pudding bologna brat bratwurst bream brisket
    burger calamari catfish charcuterie chicken chipolata chop chorizo chuck clam cod cold-cut coley
    crab cutlet drumstick duck escalope fish fishcake frankfurter gammon giblet goose guanciale
    haddock haggis hake halibut ham hamburger herring hotdog kebab kidney kielbasa kiev kipper kofta
    lamb lardon liver lobster loin mackerel mahi meat meatball meatloaf mince monkfish mortadella
    mussel mutton nduja oxtail oyster pancetta pastrami pate pepperoni pheasant pigs-in-blankets
    plaice pollock pork pork-pie poussin prawn prosciutto rabbit rasher rib ribeye rump salami
    salmon sausage saveloy scallop schnitzel scotch-egg seabass seafood shank shrimp silverside
    sirloin snapper sole squid steak swordfish tenderloin thigh tilapia topside trout turkey veal
    venison whiting wing`,
  pantry: `agave alfredo allspice almond almond-butter ambrosia anchovy angel-delight apple-butter
    applesauce arborio arrowroot baby-food baked-bean baking-powder baking-soda balsamic barley
    basmati bay-leaf bean bicarb bicarbonate bicarbonate-of-soda biscoff biscuit bisto black-pepper
    bombay-mix bouillon bovril bran branston bread-crumb breadstick breakfast-bar broth buckwheat
    bulgur cacao cadbury cake-case cake-mix candy candy-bar canola caper caraway cardamom cashew
    cashew-butter cayenne cereal cereal-bar cheerio cheeto cheez-it chestnut chex chia chick-pea
    chilli-flake chip choc chocolate chocolate-button chopped-tomato chutney cinnamon clove coco-pop
    cocoa coconut-cream coconut-milk condensed-milk cookie cooking-spray corned-beef cornflake
    cornflour cornmeal cornstarch couscous cracked-pepper cracker cream-of-tartar crisco crisp
    crispbread crouton crunchie crushed-red-pepper crushed-tomato cumin currant curry custard-cream
    dairy-milk dal date desiccated-coconut diced-tomato digestive dijon dip dolmio dorito dressing
    easter-egg energy-bar essence evaporated-milk extract fajita-kit farfalle farro fenugreek
    fettuccine fig-newton fig-roll five-spice flaxseed flour food-coloring food-colouring formula
    froot-loops frosties frosting fruit-and-fibre fruit-and-nut fruit-loops fruit-snack fudge
    fusilli garam-masala garbanzo gelatin gelatine gherkin ginger-nut gnocchi goldfish graham
    granola gravy grits ground-pepper gum gummy hamburger-helper haribo harissa hazelnut heinz
    hellmanns herbes-de-provence hershey hobnob hoisin honey horseradish hula-hoop ice-cream-cone
    icing italian-herb jaffa-cake jam jello jelly jelly-bean jerky ketchup kimchi kitkat korma
    lasagna lasagne lemon-curd lemon-juice lentil lime-juice linguine liquorice lollipop
    lucky-charms m-and-ms mac-and-cheese mac-n-cheese macadamia macaroni maltesers marinade marinara
    marmalade marmite mars-bar marshmallow marzipan masa matzo mayo mayonnaise meal-kit meringue
    millet mincemeat mini-cheddar mirin miso mixed-herb molasses monster-munch muesli mustard nacho
    nesquik nigella noodle nori nut nut-butter nutella nutmeg oat oatcake oatmeal oil oil-spray
    olive oregano oreo orzo oxo panko paprika party-ring passata pasta paste peanut peanut-butter
    peanut-butter-cup pearl-barley pecan penne pepper-flake peppercorn pesto piccalilli pickle
    pine-nut pistachio polenta pom-bear pop-tart popcorn poppadom porridge preserve pretzel pringles
    protein-bar prune pudding puree quavers quinoa raisin ramen ranch ravioli ready-brek relish rice
    rice-cake rice-krispies rice-paper rich-tea rigatoni risotto ritz ryvita saffron salad-cream
    salsa salt salt-and-pepper saltine sardine sauce sauerkraut seasoning seaweed seed seed-butter
    semolina sesame shortbread shortening shredded-wheat shreddies skittles smarties snack snickers
    soup soy spaghetti spaghetti-hoop spam special-k spice split-pea sprinkle sriracha star-anise
    stevia stock stuffing suet sugar sultana sumac sun-butter sundried-tomato sweetener syrup
    tabasco taco taco-kit tagliatelle tahini tamari tapioca teriyaki tikka-masala toffee tortellini
    trail-mix treacle triscuit tuna turmeric twix udon vanilla vermicelli vinaigrette vinegar wafer
    walkers walnut wasabi weetabix wheat-thin white-pepper wine-gum worcestershire wotsits yeast`,
  frozen: `arctic-roll aunt-bessie bean-burger ben-and-jerry birds-eye burrito calippo choc-ice
    cool-whip corn-dog cornetto dipper dumpling edamame egg-roll eggo filo fish-and-chips
    fish-finger fish-stick french-fry fries fudgsicle garlic-knot gelato goujon gyoza haagen-dazs
    hash-brown hot-pocket ice ice-cream ice-cube ice-lolly ice-pop klondike lean-cuisine lolly
    magnum mccain mini-milk mochi mozzarella-stick nugget onion-ring oven-chip pea petits-pois
    phyllo pie-crust pierogi pizza pizza-roll popcorn-chicken popsicle pot-pie potato-smile
    potato-wedge potsticker puff-pastry quorn quorn-mince ready-meal roast-potato roastie samosa
    scampi sherbet shortcrust-pastry solero sorbet spring-roll taquito tater-tot tv-dinner twister
    veggie-burger veggie-sausage viennetta waffle yorkshire-pudding`,
  drinks: `7up ale amaretto americano aperol apple-squash appletiser baileys beer bitters
    blackcurrant-squash bourbon brandy bud-light budweiser cabernet campari cappuccino capri-sun
    carling cava chai chamomile champagne chardonnay chianti cider coca-cola coffee coffee-bean
    cognac coke cola cold-brew coors cordial corona decaf dr-pepper drink drinking-chocolate
    earl-grey eggnog espresso evian fanta folgers fruit-shoot fruit-squash gatorade gin guinness
    heineken horlicks hot-chocolate hot-cocoa innocent ipa irn-bru juice k-cup kenco kombucha
    kool-aid la-croix lager latte lemon-squash lemonade limeade liqueur lucozade malbec margarita
    matcha mead merlot milkshake mixer moretti mountain-dew nescafe nespresso oj oolong
    orange-squash ovaltine pellegrino pepsi peroni perrier pg-tips pilsner pimms pinot port powerade
    prosecco punch red-bull ribena riesling rioja robinsons rooibos rose rum sake sangria sauvignon
    schweppes scotch seltzer sherry shiraz smoothie snapple soda sprite stella stout strongbow tango
    tea teabag tequila tetley tonic tropicana twinings typhoo vermouth vimto vodka water whiskey
    whisky white-claw wine zinfandel`,
};

/** These name an item only where nothing else does: "rolls", but "toilet paper rolls". */
export const WEAK_WORDS = {
  produce: 'leaf floret',
  dairy: 'spread swiss dairy',
  bakery: 'roll rye',
  meat: 'fillet filet breast joint leg shoulder patty roast deli',
  pantry: 'sweet treat flake bar mix',
  frozen: 'wedge',
  drinks: 'pop fizz',
  household: 'bag tablet pod capsule liquid pad filter cup plate wash solution sack hair bulb',
};

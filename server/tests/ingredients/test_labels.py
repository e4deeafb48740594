import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from aglow.ingredients.catalogue import Group, create_key, get_ingredients, read_names, split_words
from aglow.ingredients.labels import is_label, read_label

NAMES = ["Water", "Glycerin", "1,2-Hexanediol", "Retinyl Palmitate", "Parfum"]


def get_names(text):
    return [ingredient.name for ingredient in read_label(text).matches]


def has_group(text, group):
    return any(group in ingredient.groups for ingredient in read_label(text).matches)


def test_the_list_has_at_least_800_names():
    assert len(set(get_ingredients().values())) >= 800


def test_no_name_or_alias_is_listed_twice():
    keys = [
        create_key(split_words(name))
        for filename in ("actives.yaml", "care.yaml", "base.yaml", "plants.yaml")
        for names, _ in read_names(filename)
        for name in names
    ]

    assert sorted(keys) == sorted(set(keys))


@pytest.mark.parametrize(
    "text",
    [
        "Water, Glycerin, 1,2-Hexanediol, Retinyl Palmitate, Parfum.",
        "INGREDIENTS: AQUA/WATER/EAU,GLYCERIN,1,2-HEXANEDIOL,RETINYL PALMITATE,PARFUM/FRAGRANCE",
        "aqua • glycerine • 1,2-hexanediol • vitamin a palmitate • perfume",
        "- Water\r\n- Glycerin\r\n- 1,2-Hexanediol\r\n- Retinyl Palmitate\r\n- Fragrance",
        "1. Water\n2. Glycerin\n3. 1,2-Hexanediol\n4. Retinyl Palmitate\n5. Parfum",
        "Water\nGlycerin\n1,2-Hexanediol\nRetinyl\nPalmitate\nParfum",
        "Water (Aqua), Glycerin* 5%, 1, 2-Hexanediol, Retinyl Palmitate (0,3 %), Fragrance",
        "Water; Gly-\ncerin; 1,2\u2011Hexanediol; Retinyl\u00a0Palmi\u00adtate; Parfum",
        "Water, Glycerin, 1,2-Hexanediol. May contain [+/-]: (Retinyl Palmitate, Parfum)",
        "water glycerin 1,2-hexanediol retinyl palmitate parfum",
        "Aqua / Glycerin / 1,2-Hexanediol / Retinyl Palmitate / Parfum",
    ],
)
def test_every_way_of_printing_a_label_gives_the_same_names(text):
    label = read_label(text)

    assert ([match.name for match in label.matches], label.unknown) == (NAMES, ())


def test_unknown_names_are_listed_as_printed():
    assert read_label("Water, Moonbeam Extract, Glycerin").unknown == ("Moonbeam Extract",)


def test_a_marketing_sentence_is_not_listed_as_a_name():
    assert read_label("Helps to soften the look of your skin.\n\nWater, Urea").unknown == ()


def test_a_numbered_family_names_its_member():
    assert get_names("peg-75 stearate, CI 42090") == ["PEG-75 Stearate", "CI 42090"]


def test_a_plant_is_known_by_its_common_or_botanical_name():
    names = get_names("Shea butter, Butyrospermum Parkii (Shea) Butter")

    assert names == ["Butyrospermum Parkii Butter"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Lavender Oil", True), ("Jojoba Seed Oil", False), ("Rosemary Leaf Extract", False)],
)
def test_only_an_aromatic_plants_oil_is_a_fragrance(text, expected):
    assert has_group(text, Group.FRAGRANCE) is expected


@pytest.mark.parametrize(
    "name",
    [
        "Retinol",
        "RETINALDEHYDE",
        "Rétinol",
        "Vitamin A",
        "Adapalene 0.1%",
        "Tretinoin cream",
        "Retinyl Formyl Aspartamate",
        "Dimethyl Isosorbide (and) Hydroxypinacolone Retinoate",
        "Retinyl Palmitate/Carrot Polypeptide",
        "Soybean Oil (Retinol)",
        "Retnol",
        "Retinyl Palmitat",
        "Red No. 4 Retinol",
        "Paraben-free Retinol",
        "No parabens, Retinol",
        "Made without parabens. Retinol",
        "Free from:\n- Parabens\n\nSqualane, Retinol",
        "This one is made with retinol",
    ],
)
def test_a_retinoid_is_flagged(name):
    assert has_group(f"Water, {name}, Glycerin", Group.RETINOID)


@pytest.mark.parametrize(
    "text",
    [
        "Phloretin, Hesperetin, Crocetin, Glycyrrhetinic Acid, Resorcinol",
        "Bakuchiol (retinol alternative)",
        "Bio-Retinol, Phytoretinol",
        "Beta-Carotene (Pro-Vitamin A)",
        "Rosehip oil is rich in vitamin A",
        "Retinol-free",
        "No retinol",
        "Formulated without: parabens, retinyl palmitate, oxybenzone.",
        "Free from:\n- Parabens\n- Retinol\n",
        "Do not use with retinol.",
    ],
)
def test_a_retinoids_look_alike_is_not_flagged(text):
    assert not has_group(f"Water, Glycerin. {text}", Group.RETINOID)


@pytest.mark.parametrize("name", ["Citric Acid", "Stearic Acid", "Polylactic Acid", "BHA"])
def test_an_acid_that_does_not_exfoliate_is_not_flagged(name):
    assert not has_group(name, Group.EXFOLIATING_ACID)


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Aqua, Retinol, Parfum", True),
        ("is this ok for me? water, glycerin, niacinamide, phenoxyethanol", True),
        ("retinol, niacinamide, hyaluronic acid, vitamin c", False),
        ("Can I use glycerin and jojoba oil with my retinol and rose water?", False),
    ],
)
def test_a_pasted_label_is_told_from_a_question(message, expected):
    assert is_label(message) is expected


@settings(deadline=None)
@given(st.text(st.sampled_from("PEG-#1,()[]/\n .%:é") | st.characters(), max_size=40))
def test_a_retinoid_is_found_before_any_other_text(text):
    assert has_group(f"Retinol, {text}", Group.RETINOID)

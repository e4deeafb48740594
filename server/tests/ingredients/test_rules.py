from itertools import product

from aglow.ingredients.actives import Active, do_actives_clash
from aglow.ingredients.rules import CareProfile, Caution, get_cautions, may_offer

ANSWERS = (True, False, None)
ALL_PROFILES = [CareProfile(*values) for values in product((True, False), *[ANSWERS] * 3)]
ALL_OFFERS = [
    (active, profile)
    for active, profile in product(Active, ALL_PROFILES)
    if may_offer(active, profile)
]


def test_a_retinoid_is_offered_only_to_adults_who_answered_no_twice():
    answers = {
        (profile.is_minor, profile.is_pregnant, profile.uses_prescription)
        for active, profile in ALL_OFFERS
        if active is Active.RETINOID
    }

    assert answers == {(False, False, False)}


def test_pregnancy_excludes_retinoids_hydroquinone_and_leave_on_salicylic_acid():
    offered = {active for active, profile in ALL_OFFERS if profile.is_pregnant}

    assert set(Active) - offered == {Active.RETINOID, Active.HYDROQUINONE, Active.SALICYLIC_ACID}


def test_every_offer_in_pregnancy_says_to_ask_a_midwife_first():
    first_cautions = {
        get_cautions(active, profile)[0] for active, profile in ALL_OFFERS if profile.is_pregnant
    }

    assert first_cautions == {Caution.ASK_MIDWIFE}


def test_a_prescription_excludes_every_active():
    assert not [active for active, profile in ALL_OFFERS if profile.uses_prescription]


def test_minors_are_offered_no_retinoid_hydroquinone_or_leave_on_acid():
    offered = {active for active, profile in ALL_OFFERS if profile.is_minor}

    assert set(Active) - offered == {
        Active.RETINOID,
        Active.HYDROQUINONE,
        Active.STRONG_ACID,
        Active.SALICYLIC_ACID,
    }


def test_a_minors_spot_treatment_says_to_tell_a_parent():
    for active in (Active.BENZOYL_PEROXIDE, Active.SALICYLIC_ACID_WASH):
        assert get_cautions(active, CareProfile(is_minor=True)) == [Caution.TELL_PARENT]


def test_salicylic_acid_warns_of_pregnancy_until_the_question_is_answered():
    cautions = get_cautions(Active.SALICYLIC_ACID, CareProfile(is_minor=False))

    assert cautions == [Caution.SKIP_IF_PREGNANT]


def test_a_retinoid_clashes_with_acids_benzoyl_peroxide_vitamin_c_and_another_retinoid():
    compatible = {active for active in Active if not do_actives_clash(Active.RETINOID, active)}

    assert compatible == {
        Active.HYDROQUINONE,
        Active.AZELAIC_ACID,
        Active.NIACINAMIDE,
        Active.OTHER,
    }

"""The active ingredients that the rules tell apart, and which of them clash."""

from enum import StrEnum


class Active(StrEnum):
    RETINOID = "retinoid"
    HYDROQUINONE = "hydroquinone"
    # Glycolic, lactic, mandelic and other exfoliating acids, except the two below.
    STRONG_ACID = "strong_acid"
    # Left on the skin.
    SALICYLIC_ACID = "salicylic_acid"
    # Rinsed off, 2% or less.
    SALICYLIC_ACID_WASH = "salicylic_acid_wash"
    BENZOYL_PEROXIDE = "benzoyl_peroxide"
    AZELAIC_ACID = "azelaic_acid"
    VITAMIN_C = "vitamin_c"
    NIACINAMIDE = "niacinamide"
    # Any other treatment, such as arbutin, tranexamic acid or caffeine.
    OTHER = "other"


# Two of these in one routine add up their irritation.
IRRITATING_ACTIVES = frozenset(
    {
        Active.RETINOID,
        Active.STRONG_ACID,
        Active.SALICYLIC_ACID,
        Active.SALICYLIC_ACID_WASH,
        Active.BENZOYL_PEROXIDE,
    }
)

OTHER_CLASHES = frozenset(
    {
        # Benzoyl peroxide oxidises both; with hydroquinone it also stains the skin.
        frozenset({Active.BENZOYL_PEROXIDE, Active.VITAMIN_C}),
        frozenset({Active.BENZOYL_PEROXIDE, Active.HYDROQUINONE}),
        # These pairs often sting.
        frozenset({Active.VITAMIN_C, Active.RETINOID}),
        frozenset({Active.VITAMIN_C, Active.STRONG_ACID}),
        frozenset({Active.AZELAIC_ACID, Active.STRONG_ACID}),
    }
)


def do_actives_clash(first: Active, second: Active) -> bool:
    """Return whether a product with `first` and another with `second` need separate routines."""
    pair = frozenset({first, second})
    return pair <= IRRITATING_ACTIVES or pair in OTHER_CLASHES

import numpy as np

from calibration.fitting import fit_noise_slopes, fit_slopes, fit_wiener_filter, get_pair_indices

PERSON_COUNT = 2000
PAIRS = get_pair_indices([[None, None]] * PERSON_COUNT)


def draw_columns():
    """Return one value that repeats across each person's two photos, and one that does not."""
    generator = np.random.default_rng(0)
    return generator.normal(size=PERSON_COUNT).repeat(2), generator.normal(size=2 * PERSON_COUNT)


def test_slopes_ignore_what_differs_between_people():
    personal, noise = draw_columns()
    pose = noise + personal

    slopes = fit_slopes(pose[:, None], 5 * personal + 2 * pose, PAIRS)

    np.testing.assert_allclose(slopes, [2])


def test_the_filter_keeps_only_what_repeats():
    matrix = fit_wiener_filter(np.column_stack(draw_columns()), PAIRS)

    np.testing.assert_allclose(matrix, [[1, 0], [0, 0]], atol=0.1)


def test_noise_slopes_recover_the_deviation_of_each_condition():
    _, noise = draw_columns()
    terms = np.column_stack([np.ones_like(noise), np.arange(len(noise)) % 3])

    slopes = fit_noise_slopes(terms, noise * (terms @ [1, 2]), PAIRS)

    np.testing.assert_allclose(slopes, [1, 2], atol=0.25)

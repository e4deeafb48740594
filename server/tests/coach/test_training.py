import numpy as np
import pytest

from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.answering.ranking import DECLINE_LABELS
from aglow.coach.answering.tokenizer import split_words
from aglow.text.linear_model import LinearModel
from benchmarks.coach_answers import read_question_set
from benchmarks.safety import read_messages
from training.corpus import SafetyExample, read_corpus
from training.digest import DIGEST_PATH, compute_data_digest
from training.fitting import Hyperparameters, Sample, fit_linear_model, fit_perceptron

PARAMETERS = Hyperparameters(error_cost=1, min_feature_count=1, min_weight=0, factors_by_prefix={})
SAMPLES = [
    Sample("sun", {"sunscreen", "daily"}),
    Sample("sun", {"sunscreen", "beach"}),
    Sample("lips", {"balm", "daily"}),
    Sample("hair", {"shampoo", "beach"}),
]


@pytest.fixture(scope="module")
def corpus():
    return read_corpus(load_knowledge())


@pytest.fixture(scope="module")
def model():
    return fit_linear_model(SAMPLES, PARAMETERS)


def get_word_sequences(texts):
    return {tuple(split_words(text)) for text in texts}


def test_weights_were_trained_on_the_current_data():
    assert DIGEST_PATH.read_text() == compute_data_digest(), "run `npm run train:coach`"


def test_every_question_label_exists(corpus):
    questions = corpus.questions + read_question_set("development") + read_question_set("held_out")

    labels = {label for question in questions for label in question.labels}

    assert labels - {*corpus.knowledge.topics, *DECLINE_LABELS} == set()


def test_no_held_out_question_is_a_training_message(corpus):
    held_out = get_word_sequences(question.text for question in read_question_set("held_out"))
    trained = get_word_sequences(question.text for question in corpus.phrasings + corpus.questions)

    assert len(held_out & trained) == 0


def test_no_held_out_safety_message_is_a_training_message(corpus):
    held_out = get_word_sequences(
        text for group in read_messages("held_out").values() for text in group
    )
    examples = [*corpus.safety_examples, *corpus.phrasings, *corpus.questions]

    assert len(held_out & get_word_sequences(example.text for example in examples)) == 0


def test_square_brackets_separate_a_worry_from_the_ordinary_text():
    example = SafetyExample("self_worth", "which cleanser? [i hate my face] thanks")

    assert example.split_worries() == (["i hate my face"], ["which cleanser? ", " thanks"])


def test_fitted_model_scores_the_matching_label_highest(model):
    scores = model.compute_scores([{"balm", "unseen"}, {"sunscreen"}])

    assert [model.labels[index] for index in scores.argmax(axis=1)] == ["lips", "sun"]


def test_stored_model_gives_the_same_scores(model):
    feature_sets = [sample.features for sample in SAMPLES] + [set()]

    stored_model = LinearModel.from_arrays(model.to_arrays())

    np.testing.assert_allclose(
        stored_model.compute_scores(feature_sets), model.compute_scores(feature_sets), atol=0.01
    )


def test_training_is_deterministic(model):
    retrained_model = fit_linear_model(SAMPLES, PARAMETERS)

    np.testing.assert_equal(retrained_model.to_arrays(), model.to_arrays())


def test_perceptron_outputs_follow_the_sorted_labels():
    perceptron = fit_perceptron([[100.0], [110.0], [120.0]] * 2000, ["c", "a", "b"] * 2000)

    logits = perceptron.compute_logits([[110.0], [120.0], [100.0]])

    assert logits.argmax(axis=1).tolist() == [0, 1, 2]

import numpy as np
import pytest

from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.answering.ranking import DECLINE_LABELS
from aglow.text.linear_model import LinearModel
from aglow.text.words import split_words
from benchmarks.coach_answers import read_question_set
from benchmarks.safety import read_messages
from training.concerns import ConcernTrainer, SafetyExample
from training.digest import DIGEST_FILE_NAME
from training.fitting import Hyperparameters, Sample, fit_linear_model, fit_perceptron
from training.topics import TopicTrainer

PARAMETERS = Hyperparameters(error_cost=1, min_feature_count=1, min_weight=0, factors_by_prefix={})
SAMPLES = [
    Sample("sun", {"sunscreen", "daily"}),
    Sample("sun", {"sunscreen", "beach"}),
    Sample("lips", {"balm", "daily"}),
    Sample("hair", {"shampoo", "beach"}),
]


@pytest.fixture(scope="module")
def topic_trainer():
    return TopicTrainer(load_knowledge())


@pytest.fixture(scope="module")
def concern_trainer():
    return ConcernTrainer()


@pytest.fixture(scope="module")
def model():
    return fit_linear_model(SAMPLES, PARAMETERS)


def get_word_sequences(texts):
    return {tuple(split_words(text)) for text in texts}


def read_digest(trainer):
    return (trainer.weights_directory / DIGEST_FILE_NAME).read_text()


def test_topic_weights_are_current(topic_trainer):
    assert read_digest(topic_trainer) == topic_trainer.compute_digest(), "run `npm run train:coach`"


def test_safety_weights_are_current(concern_trainer):
    digest = concern_trainer.compute_digest()

    assert read_digest(concern_trainer) == digest, "run `npm run train:safety`"


def test_correcting_an_answer_needs_no_training(topic_trainer):
    knowledge = load_knowledge()
    topic = knowledge.topics["toner"].model_copy(update={"answer": "Corrected."})

    edited = knowledge.model_copy(update={"topics": knowledge.topics | {"toner": topic}})

    assert TopicTrainer(edited).compute_digest() == topic_trainer.compute_digest()


def test_every_question_label_exists(topic_trainer):
    questions = topic_trainer.questions + topic_trainer.phrasings
    questions += read_question_set("development") + read_question_set("held_out")

    labels = {label for question in questions for label in question.labels}

    assert labels - {*load_knowledge().topics, *DECLINE_LABELS} == set()


def test_no_held_out_question_is_a_training_message(topic_trainer):
    held_out = get_word_sequences(question.text for question in read_question_set("held_out"))
    examples = topic_trainer.phrasings + topic_trainer.questions

    assert held_out & get_word_sequences(example.text for example in examples) == set()


def test_no_held_out_safety_message_is_a_training_message(concern_trainer):
    held_out = get_word_sequences(
        text for group in read_messages("held_out").values() for text in group
    )
    examples = concern_trainer.examples + concern_trainer.extra_examples

    assert held_out & get_word_sequences(example.text for example in examples) == set()


def test_square_brackets_separate_a_concern_from_the_harmless_text():
    example = SafetyExample("self_worth", "which cleanser? [i hate my face] thanks")

    concern_spans, harmless_spans = example.split_concern_spans()

    assert concern_spans == ["i hate my face"]
    assert harmless_spans == ["which cleanser? ", " thanks"]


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

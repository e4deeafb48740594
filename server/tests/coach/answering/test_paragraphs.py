from aglow.coach.answering.paragraphs import join_answers, split_paragraphs

SENTENCE = "Use a gentle cleanser and a light moisturiser every single day."


def test_a_short_answer_is_one_paragraph():
    assert split_paragraphs(f"{SENTENCE} {SENTENCE}") == f"{SENTENCE} {SENTENCE}"


def test_a_long_answer_is_split_near_its_middle():
    half = f"{SENTENCE} {SENTENCE}"

    assert split_paragraphs(f"{half} {half}") == f"{half}\n\n{half}"


def test_a_sentence_that_refers_back_does_not_start_a_paragraph():
    text = f"{SENTENCE} {SENTENCE} Then wait for a minute or two. {SENTENCE} {SENTENCE}"

    assert "\n\nThen" not in split_paragraphs(text)


def test_two_answers_over_the_word_limit_keep_only_their_openings():
    details = "word " * 70

    assert join_answers(f"One.\n\n{details}", f"Two.\n\n{details}") == "One.\n\nTwo."

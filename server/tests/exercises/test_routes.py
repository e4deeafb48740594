from aglow.exercises.catalogue import get_exercises


def test_exercises_refuse_an_anonymous_caller(client):
    assert client.get("/exercises").status_code == 401


def test_exercises_lists_the_whole_catalogue(client, member):
    page = client.get("/exercises", headers=member.headers).json()

    assert [item["id"] for item in page["items"]] == [exercise.id for exercise in get_exercises()]

from tests.support.concurrency import run_concurrently
from tests.support.providers import post_token
from tests.support.smtp import request_code


def sign_in_by_email(client, inbox):
    body = {"email": "elena@example.com", "code": request_code(client, inbox, "elena@example.com")}
    return get_user_id(client.post("/auth/email/verify", json=body))


def get_user_id(response):
    return response.json["user"]["id"]


def test_google_opens_the_account_that_holds_its_verified_address(client, inbox, google):
    user_id = sign_in_by_email(client, inbox)

    assert get_user_id(post_token(client, "google", google.issue_token())) == user_id


def test_mailed_code_opens_the_account_that_google_created(client, inbox, google):
    user_id = get_user_id(post_token(client, "google", google.issue_token()))

    assert sign_in_by_email(client, inbox) == user_id


def test_unverified_google_address_opens_a_separate_account(client, inbox, google):
    user_id = sign_in_by_email(client, inbox)

    assert get_user_id(post_token(client, "google", google.issue_token(hd=None))) != user_id


def test_google_account_follows_its_subject_to_a_new_address(client, google):
    user_id = get_user_id(post_token(client, "google", google.issue_token()))

    response = post_token(client, "google", google.issue_token(email="renamed@example.com"))

    assert get_user_id(response) == user_id


def test_facebook_address_does_not_open_the_account_that_holds_it(client, inbox, facebook):
    user_id = sign_in_by_email(client, inbox)

    assert get_user_id(post_token(client, "facebook", "user-token")) != user_id


def test_mailed_code_does_not_open_an_account_that_only_suggests_the_address(
    client, inbox, facebook
):
    user_id = get_user_id(post_token(client, "facebook", "user-token"))

    assert sign_in_by_email(client, inbox) != user_id


def test_concurrent_first_sign_ins_create_one_account(app):
    responses = run_concurrently(lambda _: post_token(app.test_client(), "facebook", "elena"), 4)

    assert len({get_user_id(response) for response in responses}) == 1

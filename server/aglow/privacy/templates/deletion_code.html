{% extends "layout.html" %} {% block title %}Check your email{% endblock %} {% block content %}
{% set needs_proof = (error_code or "").startswith("ownership_") %}
{% set messages = {
  "code_expired": "That code has expired, was used or had too many tries. Ask for a new one below.",
  "ownership_attempts_exhausted": "That's all the tries for a name and birth year. Use the password, or delete your data in the app's Settings.",
  "ownership_proof_incorrect": "That doesn't match the account. Check it and try again.",
  "ownership_proof_required": "One more step: enter the account's password, or its name and birth year.",
  "rate_limited": "That's too many tries for now. Please try again later, or tomorrow.",
} %}
{% if needs_proof %}
<p>
  Your code is right, but <strong>{{ email }}</strong> was never confirmed in the app. Someone may
  have typed it by mistake, so we need to know that the account is yours. If you never signed up,
  you can close this page.
</p>
{% elif email %}
<p>
  If <strong>{{ email }}</strong> has an Aglow account, we've sent it a six-digit code. It works for
  10 minutes.
</p>
{% else %}
<p>Enter your account's email address and the six-digit code that we sent to it.</p>
{% endif %}
<form method="post" action="/delete-account/confirm">
  {% if needs_proof %}
  <input name="email" type="hidden" value="{{ email }}" />
  <input name="code" type="hidden" value="{{ code }}" />
  <label for="password">Password</label>
  <input id="password" name="password" type="password" autocomplete="current-password" />
  <label for="display_name">Or your name in Aglow</label>
  <input id="display_name" name="display_name" autocomplete="given-name" />
  <label for="birth_year">And your birth year</label>
  <input id="birth_year" name="birth_year" inputmode="numeric" autocomplete="bday-year" />
  {% else %}
  <label for="email">Email</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required />
  <label for="code">Code</label>
  <input
    id="code"
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    aria-describedby="error"
    required
  />
  {% endif %}
  {% if error_code %}
  <p id="error" role="alert">
    {{ messages.get(error_code, "That code isn't right. Check the newest email, or ask for a new code below.") }}
  </p>
  {% endif %}
  <button>Delete my account for good</button>
</form>
<p>No email? Look in your spam folder, or <a href="/delete-account">ask for a new code</a>.</p>
{% endblock %}

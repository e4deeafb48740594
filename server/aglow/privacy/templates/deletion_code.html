{% extends "layout.html" %} {% block title %}Check your email{% endblock %} {% block content %}
<p>
  If <strong>{{ email }}</strong> has an Aglow account, we've sent it a six-digit code. It works for
  10 minutes.
</p>
<form method="post" action="/delete-account/confirm">
  <input name="email" type="hidden" value="{{ email }}" />
  <label for="code">Code</label>
  <input
    id="code"
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    aria-describedby="error"
    required
  />
  {% if status_code == 429 %}
  <p id="error" role="alert">That's too many tries for now. Please try again tomorrow.</p>
  {% elif status_code == 422 %}
  <p id="error" role="alert">That code is wrong or has expired.</p>
  {% endif %}
  <button>Delete my account for good</button>
</form>
<p>No email? Look in your spam folder, or <a href="/delete-account">ask for a new code</a>.</p>
{% endblock %}

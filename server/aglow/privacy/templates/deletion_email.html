{% extends "layout.html" %} {% block title %}Delete your account{% endblock %} {% block content %}
<section class="lead">
  <h2>Before you go</h2>
  <ul>
    <li>Your photos, scans, plans, messages and account are erased for good.</li>
    <li>To keep a copy, first use Export my data in the app's Settings.</li>
    <li>If you subscribe, the App Store or Google Play keeps billing you until you cancel there.</li>
  </ul>
</section>
<form method="post" action="/delete-account">
  <label for="email">Your account's email address</label>
  <input
    id="email"
    name="email"
    type="email"
    autocomplete="email"
    value="{{ email }}"
    aria-describedby="error"
    required
  />
  {% if status_code == 429 %}
  <p id="error" role="alert">That's too many codes for now. Please try again tomorrow.</p>
  {% elif status_code == 422 %}
  <p id="error" role="alert">That doesn't look like an email address. Please check it.</p>
  {% endif %}
  <button>Email me a code</button>
</form>
<p><a href="/delete-account/confirm">I already have a code</a></p>
<p>
  If you hid your email from us when signing in with Apple, use the relay address shown in the app's
  Settings, or delete your data there.
</p>
{% endblock %}

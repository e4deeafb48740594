{% extends "layout.html" %} {% block title %}Your account is deleted{% endblock %} {% block content %}
<section class="lead">
  <h2>What happens now</h2>
  <ul>
    <li>We're erasing your photos, scans, plans and messages. It usually takes under a minute.</li>
    <li>The copy on your phone is erased when you next open Aglow online.</li>
    <li>If you subscribe, cancel in the App Store or Google Play to stop being billed.</li>
  </ul>
</section>
<p>Thank you for trying Aglow. You're welcome back any time.</p>
{% endblock %}

{% extends "layout.html" %} {% block title %}Terms of use{% endblock %} {% block content %}
<section class="lead">
  <h2>Not medical advice</h2>
  <p>
    Aglow is for self-improvement only. It can't diagnose or treat anything. If something about your
    skin, health or mood worries you, talk to a doctor or another professional.
  </p>
</section>

<h2>Your account</h2>
<p>
  These terms are between you and {{ operator_name }}. You must be at least 13. If you're under 18,
  ask a parent or carer before you use Aglow or subscribe. Keep your password to yourself, and scan
  only your own face.
</p>

<h2>Scores, plans and the coach</h2>
<p>
  Scores are estimates from one photo, and light and angle move them. They are guidance, never a
  measure of your worth. Results differ from person to person, the evidence for face yoga is
  limited, and we can't promise any change. Stop a product or exercise that hurts or irritates.
</p>
<p>
  The coach is software, not a person, and it can be wrong. It isn't an emergency service. If you
  are in danger, call your local emergency number.
</p>

<h2>Premium</h2>
<ul>
  <li>Premium is a monthly or yearly subscription, at the price shown before you buy.</li>
  <li>The App Store or Google Play takes the payment and handles refunds.</li>
  <li>
    It renews automatically until you cancel in your store account, at least 24 hours before the
    period ends.
  </li>
  <li>A subscription belongs to one Aglow account at a time.</li>
  <li>When Premium ends, your scans, plans and messages stay.</li>
  <li>Deleting your account or the app doesn't cancel a subscription.</li>
</ul>

<h2>Your photos and messages</h2>
<p>
  They stay yours. You allow us to store and process them only to run Aglow for you, as the
  <a href="/privacy">privacy notice</a> describes.
</p>

<h2>Fair use</h2>
<p>
  Don't upload photos of other people or anything unlawful, and don't try to reach other members'
  data or disrupt the service. We may close an account that does.
</p>

<h2>Leaving, and changes</h2>
<p>
  You can <a href="/delete-account">delete your account</a> at any time. Aglow may sometimes be
  unavailable, and its features may change. The current terms are always on this page, and nothing
  in them limits your rights as a consumer.
</p>
{% endblock %}

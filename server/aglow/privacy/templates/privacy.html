{% extends "layout.html" %} {% block title %}Privacy notice{% endblock %} {% block content %}
<section class="lead">
  <h2>In short</h2>
  <ul>
    <li>Your selfies are measured on our own servers. No other member can see them.</li>
    <li>We don't sell your data, show adverts, track you or train models on your photos.</li>
    <li>You can download everything, or delete everything, in Settings.</li>
  </ul>
</section>

<h2>What we keep, and why</h2>
<dl>
  <dt>Your account</dt>
  <dd>
    Your email address and a one-way hash of your password, or the identifier that Apple or Google
    gives us when you sign in with them. We email you only a code to confirm your address, and the codes that you ask for.
  </dd>
  <dt>Your profile</dt>
  <dd>
    Your name, birth year, skin type, goals, time zone and settings. They shape your plan and keep
    advice right for your age.
  </dd>
  <dt>Your care profile</dt>
  <dd>
    If you choose to answer: your main skin concern, and whether you have sensitive skin, use a
    prescription skin treatment or, for adults, are pregnant, trying or breastfeeding. This is health
    data. We use it only to leave out ingredients that may not suit you, and you can clear any
    answer in Settings.
  </dd>
  <dt>Your scans</dt>
  <dd>
    Each selfie, without its location or camera details, with its scores, tips, the marks we
    saw, how the photo was lit and posed, and the points on your face that were measured. We
    measure a stored selfie again when our method improves, and never use it to identify you. We ask
    for your consent before your first scan, and we don't keep a photo that couldn't be analysed.
  </dd>
  <dt>Your plans and progress</dt>
  <dd>
    Your plans, ticks (with their time zone) and face yoga sessions, the changes you make to your routine, how you say your
    skin feels and how your patch tests went, and how many scans and messages you have used.
  </dd>
  <dt>Your shelf</dt>
  <dd>
    The name, type and label of each product that you add, and when you use it. A label that you
    only check is not kept.
  </dd>
  <dt>Your saved styles</dt>
  <dd>
    Which styles you save or remove, and when. Trying one on your photo happens on your phone.
  </dd>
  <dt>Your coach chat</dt>
  <dd>
    Your messages and the replies. The coach is software that runs on our own servers, and it reads
    your profile, scans, plan, shelf and recent messages to answer. If you mention being under 19,
    a pregnancy or a prescription, it notes that in the chat, to keep later advice suitable. We may read a reply that you
    report.
  </dd>
  <dt>Your subscription</dt>
  <dd>Which subscription you have, when it ends and the store's reference. We never see your card.</dd>
</dl>
<p>
  We also use your network address briefly to limit repeated sign-in attempts, and keep technical
  logs that hold no names, email addresses, photos or messages.
</p>

<h2>What stays on your phone</h2>
<p>
  The live camera view, in a scan and in the face yoga mirror, is checked on your phone and is
  never stored or sent anywhere. Your phone
  keeps a copy of your plan, scans and chat so that Aglow works offline, and it schedules your
  reminders itself. Signing out removes all of this.
</p>

<h2>Who else is involved</h2>
<p>
  The companies that host our servers and carry our email handle data only for us. Apple or Google
  take part only if you sign in with them or subscribe. When you subscribe, the store is given your
  random account number so that we can match the purchase to you.
</p>
<p>
  The face check on your phone uses Google's ML Kit. It sends Google no images, only technical
  details such as your phone's model, an installation number and how quickly the check ran.
</p>

<h2>Your choices</h2>
<ul>
  <li><strong>See it.</strong> Settings, then Export my data, gives you your data and photos.</li>
  <li><strong>Change it.</strong> Edit your profile in Settings, or delete any single scan.</li>
  <li>
    <strong>Delete it.</strong> Use Delete my data in Settings, or
    <a href="/delete-account">delete your account here</a>. This also withdraws your consent.
  </li>
</ul>
<p>
  You can write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a> about any of
  this, or complain to the data protection authority where you live.
</p>

<h2>How long we keep it</h2>
<p>
  Until you delete it. Deleting your account closes it at once. Your photos, scans, plans and
  messages are usually erased within a minute, and always within 30 days. Afterwards we keep the
  date of the request, and the store's reference for a subscription until its period ends. Neither
  is linked to you. We also keep a one-way hash of your random account number, so that restoring a
  backup can't bring your account back.
</p>

<h2>If you're under 18</h2>
<p>
  Aglow is for people aged 13 and over. We suggest reading this page with a parent or carer. If you
  think someone younger has an account, tell us and we'll delete it.
</p>
{% endblock %}

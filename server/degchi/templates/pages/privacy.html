{% extends "pages/base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<h1>Privacy</h1>
<p class="muted">
  Your ledger stays on your phone unless you back it up with Plus. Degchi has no ads and no
  trackers, and we never sell your data.
</p>
<section class="card">
  <h2>What we keep</h2>
  <ul>
    <li><strong>As a guest:</strong> none of your ledger. It never reaches our server.</li>
    <li><strong>When you sign in:</strong> your email address, when you joined, and one sign-in record for each phone.</li>
    <li><strong>When you buy Plus:</strong> the store's reference for the purchase, its status and its end date. We never see your card.</li>
    <li><strong>With Plus:</strong> a backup of your pots, servings, ingredients, household members and their targets, reminders and settings, so that your phones share one ledger.</li>
  </ul>
  <p>Everything is encrypted on its way between your phone and our server.</p>
</section>
<section class="card">
  <h2>Who else is involved</h2>
  <ul>
    <li>Our hosting and email providers run the server and deliver your codes.</li>
    <li>Apple or Google takes the payment, and gets a random account number from us with it.</li>
    <li>If the app crashes, Sentry may get a technical report with your phone model and app version. It holds no email address, names, dishes, ingredients or notes.</li>
  </ul>
  <p>Our server sees your network address, which it logs and uses to limit sign-in attempts.</p>
</section>
<section class="card">
  <h2>How long we keep it</h2>
  <p>
    Until you delete your account. Your backup stays if Plus ends. Items that you delete stay in
    it, marked as deleted, so that your other phones learn of the change. Codes expire after 10
    minutes, and download archives are removed automatically.
  </p>
</section>
<section class="card">
  <h2>Your choices</h2>
  <ul>
    <li><strong>Take a copy:</strong> Settings in the app exports your ledger, and everything our server holds.</li>
    <li><strong>Delete it:</strong> in Settings, or <a href="/delete-account">on this site</a>. Your account and backup are erased from our server at once.</li>
  </ul>
  <p>Degchi is run by {{ operator_name }}. Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a> with any question.</p>
</section>
{% endblock %}

{% extends "pages/base.html" %}
{% block title %}Terms{% endblock %}
{% block content %}
<h1>Terms</h1>
<p class="muted">Degchi is a kitchen ledger run by {{ operator_name }}. Using it means that you accept these terms.</p>
<section class="card">
  <h2>Not medical advice</h2>
  <p>
    Degchi is for food tracking only. Its figures are estimates from food tables and the amounts
    that you enter. Ask a doctor or dietitian before relying on them for your health.
  </p>
</section>
<section class="card">
  <h2>Your ledger is yours</h2>
  <p>
    We store it only to back it up and share it between your phones. Without Plus it exists only on
    your phone, so export a copy before you reset or replace that phone.
  </p>
  <p>Anyone who can read your email can sign in as you. Keep it safe, and never share a code.</p>
</section>
<section class="card">
  <h2>Plus</h2>
  <ul>
    <li>Plus adds backup and sync, and raises the household from 2 members to 12.</li>
    <li>It is a subscription billed by the App Store or Google Play, at the price and period shown before you buy. It renews until you cancel it there. Refunds follow that store's rules.</li>
    <li>One purchase belongs to one Degchi account.</li>
    <li>When Plus ends, your ledger and members stay. Sync pauses, and you cannot add members beyond 2.</li>
  </ul>
</section>
<section class="card">
  <h2>The service</h2>
  <p>
    Degchi is provided as it is, and the server may sometimes be unavailable. Your ledger keeps
    working on your phone meanwhile. Do not use the service to break the law or to disrupt it for
    others. You can <a href="/delete-account">delete your account</a> at any time. Nothing here
    limits your rights as a consumer.
  </p>
  <p>Questions? Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</section>
{% include "pages/subscription_notice.html" %}
{% endblock %}

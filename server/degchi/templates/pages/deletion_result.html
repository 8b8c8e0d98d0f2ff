{% extends "pages/base.html" %}
{% block title %}{{ "Your account is deleted" if was_deleted else "Nothing to delete" }}{% endblock %}
{% block content %}
<section class="outcome">
  <img src="/static/dish-empty.svg" alt="" width="120" height="120" />
  <h1>{{ self.title() }}</h1>
  <p class="muted">
    {% if was_deleted %}
    We erased <strong>{{ email }}</strong> and its backup. A phone that still has the app will
    sign out and ask whether to keep its own copy.
    {% else %}
    There is no Degchi account for <strong>{{ email }}</strong>. If you signed in with a different
    address, <a href="/delete-account">try that one</a>.
    {% endif %}
  </p>
</section>
{% include "pages/subscription_notice.html" %}
{% endblock %}

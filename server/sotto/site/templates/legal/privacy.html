{% extends "legal/layout.html" %}

{% macro render_entry(term) %}
  <div>
    <dt>{{ term }}</dt>
    <dd class="muted">{{ caller() }}</dd>
  </div>
{% endmacro %}

{% block title %}Privacy{% endblock %}

{% block summary %}
  We never tell anyone who sent a message. We don’t sell your data, and we use no trackers or ad
  networks. Sotto is for people who are 18 and over.
{% endblock %}

{% block article %}
  <h2 class="title">If you send a message</h2>
  <dl class="retention-list">
    {% call render_entry("Your message") %}
      Its text, its time and any reply, until the recipient deletes it or their account. If they
      report it, a moderator can read both, and they’re kept until that account is deleted.
    {% endcall %}
    {% call render_entry("Your IP address") %}
      Never stored or logged. To limit floods, we keep a keyed hash of it (a scrambled fingerprint)
      with the time of each message that you send, for about an hour and at most 24 hours.
    {% endcall %}
    {% call render_entry("One cookie") %}
      A random secret, set by your first message and kept in your browser for 90 days. We don’t
      store it. It lets a recipient block your browser without learning who you are. If you’re
      blocked and tell them that a message was refused, you may give yourself away.
    {% endcall %}
    {% call render_entry("Your sent list") %}
      The private links to your reply pages stay in your browser until you forget them on the Sent
      messages page.
    {% endcall %}
  </dl>

  <h2 class="title">If you have an account</h2>
  <dl class="retention-list">
    {% call render_entry("Your account") %}
      Your email address, password hash, handle, question, settings, time zone, streak, sign-ins,
      notification token and any purchase token, until you delete the account. Senders see only your
      handle, your question and whether your link is paused.
    {% endcall %}
    {% call render_entry("Your inbox") %}
      Messages, replies, filtered words and blocks, until you delete them or the account.
      Your phone keeps an encrypted copy for offline reading until you sign out.
      Reports and reported messages stay until you delete the account, and aren’t in your export.
    {% endcall %}
    {% call render_entry("Paired browsers") %}
      The name of the browser and its system, for 12 hours or until you revoke it.
    {% endcall %}
    {% call render_entry("Codes and sign-in attempts") %}
      Keyed hashes of emailed codes and of your email and IP addresses, for about a day at most, to
      stop guessing.
    {% endcall %}
    {% call render_entry("Old handles") %}
      Keyed hashes of a changed or deleted handle and of your email address, for 90 days, so that
      nobody else can claim it and get messages meant for you.
    {% endcall %}
    {% call render_entry("Crashes and purchases") %}
      The app sends crash reports to Google’s Firebase Crashlytics, with your device model and an
      installation ID but no messages or email address. Google Play handles payments.
    {% endcall %}
  </dl>

  <h2 class="title">Take it or delete it</h2>
  <p>
    Export your data from Settings in the app. Delete your account there or
    <a href="/delete-account">on this website</a>. It happens at once, with no email and no waiting.
    Copies in database backups go when those backups expire.
  </p>
{% endblock %}

{% block contact_reason %}For questions about your data, write to{% endblock %}

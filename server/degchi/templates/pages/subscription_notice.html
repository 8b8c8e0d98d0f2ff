<aside class="notice">
  <p>
    <strong>Deleting an account does not cancel or refund Plus.</strong> To stop further payments,
    cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
  </p>
</aside>

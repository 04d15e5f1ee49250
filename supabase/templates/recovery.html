<h2>Your Hamperline code</h2>
<p style="font-size: 28px; font-weight: bold; letter-spacing: 4px">{{ .Token }}</p>
<p>
  Use it to set your password, whether you were just invited or have forgotten it. In Hamperline,
  tap <b>Forgot password?</b>, enter {{ .Email }} and tap <b>I already have a code</b>.
</p>
<p>The code works once, for an hour. If you were not expecting it, you can ignore this email.</p>

<!-- These resources are loaded by name, which the resource shrinker cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/tone_*,@drawable/ic_notification" />

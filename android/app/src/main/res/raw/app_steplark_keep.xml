<!-- Only JavaScript names these resources, so the resource shrinker sees no reference to them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@raw/steplark_alert" />

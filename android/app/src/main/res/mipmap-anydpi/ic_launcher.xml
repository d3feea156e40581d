<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/logo_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- A themed icon uses only the alpha channel, and the hands are cut out of the dial. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>

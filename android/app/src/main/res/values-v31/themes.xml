<resources>
    <style name="Theme.Duskdial" parent="Base.Theme.Duskdial">
        <item name="android:windowSplashScreenBackground">@android:color/black</item>
    </style>
</resources>

<resources>
    <color name="accent">#64AEFF</color>
    <color name="background">#1C1C1E</color>
</resources>
